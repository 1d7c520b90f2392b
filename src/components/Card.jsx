import { StyleSheet, View } from "react-native";

import SectionLabel from "@/components/SectionLabel";
import { colors, radii, spacing } from "@/designTokens";

export default function Card({ title, children, style }) {
  return (
    <View style={[styles.card, style]}>
      {title ? <SectionLabel>{title}</SectionLabel> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
