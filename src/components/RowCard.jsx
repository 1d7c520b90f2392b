import { Pressable, StyleSheet } from "react-native";

import { colors, radii, spacing } from "@/designTokens";

/** A list row that opens a record. Without `accessibilityLabel` its name is its text. */
export default function RowCard({ onPress, accessibilityLabel, children, style }) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.inset },
});
