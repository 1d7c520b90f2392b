import { Pressable, StyleSheet, Text, View } from "react-native";

import Icon from "@/components/Icon";
import { colors, spacing, textStyles } from "@/designTokens";

const ICONS_BY_ROLE = {
  radio: { checked: "radio-button-on", unchecked: "radio-button-off" },
  checkbox: { checked: "checkbox", unchecked: "square-outline" },
};

/** One option of a list. `role` is "radio" or "checkbox". */
export default function ChoiceRow({ role, label, detail, isChecked, onPress, style }) {
  const icons = ICONS_BY_ROLE[role];
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={detail}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, style, pressed && styles.pressed]}
    >
      <View style={styles.text}>
        <Text style={isChecked ? textStyles.bodyStrong : textStyles.body}>{label}</Text>
        {detail ? <Text style={textStyles.caption}>{detail}</Text> : null}
      </View>
      <Icon
        name={isChecked ? icons.checked : icons.unchecked}
        size={24}
        color={isChecked ? colors.primary : colors.inputBorder}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.inset },
  text: { flex: 1, gap: 2 },
});
