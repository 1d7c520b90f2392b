import { Pressable, StyleSheet, Text, View } from "react-native";

import Icon from "@/components/Icon";
import { colors, PRESSED_OPACITY, radii, spacing, textStyles, TOUCH_TARGET } from "@/designTokens";

export default function Chip({ label, isSelected = false, onPress, icon, accessibilityLabel }) {
  const color = isSelected ? colors.onPrimary : colors.textSecondary;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text style={[styles.label, { color }]}>{label}</Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: "center" },
  pressed: { opacity: PRESSED_OPACITY },
  chip: {
    minHeight: 40,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tag,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { ...textStyles.secondary, fontWeight: "700" },
});
