import { StyleSheet, View } from "react-native";

import ConnectionBanner from "@/components/ConnectionBanner";
import LoadAlertBanner from "@/components/LoadAlertBanner";
import TabTitle from "@/components/TabTitle";
import { colors } from "@/designTokens";

/** The frame of a screen. A tab passes `title`; a stack screen has the navigator's header. */
export default function Screen({ title, titleAction, children }) {
  return (
    <View style={styles.screen}>
      {title ? <TabTitle title={title} action={titleAction} /> : null}
      <LoadAlertBanner />
      <ConnectionBanner />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
