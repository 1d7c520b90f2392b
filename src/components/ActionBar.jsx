import { StyleSheet, View } from "react-native";

import { colors, spacing } from "@/designTokens";
import { useBottomInset } from "@/hooks/useBottomInset";

/** Holds a screen's main buttons at its bottom edge. */
export default function ActionBar({ children, style }) {
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.bar, { paddingBottom: spacing.md + bottomInset }, style]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
