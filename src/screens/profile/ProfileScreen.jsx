import Constants from "expo-constants";
import { StyleSheet, Text } from "react-native";

import Screen from "@/components/Screen";
import ScrollContent from "@/components/ScrollContent";
import { textStyles } from "@/designTokens";
import FeedHealthMenu from "@/screens/feeds/FeedHealthMenu";
import AccountCard from "@/screens/profile/AccountCard";
import SettingsMenu from "@/screens/profile/SettingsMenu";
import SignOutButton from "@/screens/profile/SignOutButton";
import UploadQueueSection from "@/screens/profile/UploadQueueSection";

export default function ProfileScreen() {
  return (
    <Screen title="Profile">
      <ScrollContent>
        <AccountCard />
        <UploadQueueSection />
        <FeedHealthMenu />
        <SettingsMenu />
        <SignOutButton />
        <Text style={styles.version}>{`Docktally ${Constants.expoConfig?.version}`}</Text>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { ...textStyles.caption, textAlign: "center" },
});
