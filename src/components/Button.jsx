import { ActivityIndicator, Pressable, StyleSheet, Text, View } from "react-native";

import Icon from "@/components/Icon";
import {
  colors,
  PRESSED_OPACITY,
  radii,
  spacing,
  textStyles,
  tones,
  TOUCH_TARGET,
} from "@/designTokens";

const PALETTES = {
  primary: {
    color: colors.onPrimary,
    backgroundColor: colors.primary,
    borderColor: colors.primary,
  },
  secondary: {
    color: colors.text,
    backgroundColor: colors.surface,
    borderColor: colors.inputBorder,
  },
  danger: {
    color: tones.danger.text,
    backgroundColor: colors.surface,
    borderColor: tones.danger.text,
  },
  text: { color: colors.accent, backgroundColor: "transparent", borderColor: "transparent" },
  disabled: { color: colors.textMuted, backgroundColor: colors.inset, borderColor: colors.border },
};

export default function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isLoading = false,
  isDisabled = false,
  disabledReason,
  accessibilityLabel = label,
  style,
}) {
  const { color, ...surfaceStyle } = PALETTES[isDisabled ? "disabled" : variant];
  return (
    <View style={style}>
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        aria-busy={isLoading}
        disabled={isDisabled || isLoading}
        onPress={() => onPress()}
        style={({ pressed }) => [styles.button, surfaceStyle, pressed && styles.pressed]}
      >
        {isLoading && <ActivityIndicator color={color} />}
        {icon && !isLoading && <Icon name={icon} color={color} />}
        <Text style={[styles.label, { color }]}>{label}</Text>
      </Pressable>
      {isDisabled && disabledReason ? <Text style={styles.reason}>{disabledReason}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  pressed: { opacity: PRESSED_OPACITY },
  label: { ...textStyles.bodyStrong, flexShrink: 1, textAlign: "center" },
  reason: { ...textStyles.caption, marginTop: spacing.xs, textAlign: "center" },
});
