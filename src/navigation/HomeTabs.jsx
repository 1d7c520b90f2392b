import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Icon from "@/components/Icon";
import { colors, spacing } from "@/designTokens";
import { useStoppedJobCount } from "@/hooks/useUploadQueue";
import { TAB_SCREENS } from "@/navigation/screens";

const TAB_BAR_HEIGHT = 62;

const Tabs = createBottomTabNavigator();

export default function HomeTabs() {
  const insets = useSafeAreaInsets();
  const stoppedJobCount = useStoppedJobCount();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      {TAB_SCREENS.map(({ name, component, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarBadge: name === "Profile" && stoppedJobCount > 0 ? stoppedJobCount : undefined,
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.xs, elevation: 0 },
  label: { fontSize: 12, lineHeight: 16, fontWeight: "700" },
});
