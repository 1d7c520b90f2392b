import { StyleSheet, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import SiteSwitcher from "@/components/SiteSwitcher";
import { spacing, textStyles } from "@/designTokens";
import { useSession } from "@/hooks/useSession";

export default function TabTitle({ title, action }) {
  const { user, site } = useSession();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: insets.top + spacing.lg }]}>
      <View style={styles.text}>
        <Text numberOfLines={1} style={textStyles.overline}>
          {site.name}
        </Text>
        <Text role="heading" maxFontSizeMultiplier={1.4} style={textStyles.display}>
          {title}
        </Text>
      </View>
      {user.sites.length > 1 && <SiteSwitcher />}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  text: { flex: 1, gap: 2 },
});
