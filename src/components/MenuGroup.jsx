import { StyleSheet, View } from "react-native";

import SectionLabel from "@/components/SectionLabel";
import { colors, radii, spacing } from "@/designTokens";

export default function MenuGroup({ title, children }) {
  return (
    <View style={styles.group}>
      {title ? <SectionLabel>{title}</SectionLabel> : null}
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  // The background shows through the gaps as separators.
  rows: {
    gap: 1,
    overflow: "hidden",
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.border,
  },
});
