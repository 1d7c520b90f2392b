import { Pressable, StyleSheet, Text } from "react-native";

import Field from "@/components/Field";
import Icon from "@/components/Icon";
import { inputStyles } from "@/components/inputStyles";
import { colors, spacing } from "@/designTokens";

/** A form field that shows `valueText` and opens a picker when pressed. */
export default function PickerButton({
  label,
  valueText,
  placeholder = "Choose",
  icon = "chevron-down",
  error,
  hint,
  onPress,
}) {
  return (
    <Field label={label} error={error} hint={hint}>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={valueText || placeholder}
        onPress={() => onPress()}
        style={({ pressed }) => [
          inputStyles.frame,
          styles.frame,
          error && inputStyles.invalid,
          pressed && inputStyles.inactive,
        ]}
      >
        <Text style={[inputStyles.text, !valueText && styles.placeholder]}>
          {valueText || placeholder}
        </Text>
        <Icon name={icon} color={colors.textSecondary} />
      </Pressable>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { paddingRight: spacing.md },
  placeholder: { color: colors.textMuted },
});
