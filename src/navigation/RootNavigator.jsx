import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import LoadAlertMonitor from "@/components/LoadAlertMonitor";
import { useSession } from "@/hooks/useSession";
import HomeTabs from "@/navigation/HomeTabs";
import { navigationTheme } from "@/navigation/navigationTheme";
import { SIGNED_IN_SCREENS, SIGNED_OUT_SCREENS } from "@/navigation/screens";
import NoSiteScreen from "@/screens/auth/NoSiteScreen";

const SCREEN_OPTIONS = {
  headerBackButtonDisplayMode: "minimal",
  headerTitleAlign: "center",
  headerTitleStyle: { fontSize: 17, fontWeight: "800" },
};

const Stack = createNativeStackNavigator();

function getScreens(user) {
  if (!user) return SIGNED_OUT_SCREENS;
  if (user.sites.length === 0) {
    return [{ name: "NoSite", component: NoSiteScreen, options: { title: "Docktally" } }];
  }
  return [
    { name: "Home", component: HomeTabs, options: { headerShown: false } },
    ...SIGNED_IN_SCREENS.filter(({ roles }) => !roles || roles.includes(user.role)),
  ];
}

export default function RootNavigator({ navigationRef, onReady }) {
  const { isRestored, user, site } = useSession();
  if (!isRestored) return null;

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} onReady={onReady}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {getScreens(user).map(({ name, component, options }) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Stack.Navigator>
      {site && <LoadAlertMonitor />}
    </NavigationContainer>
  );
}
