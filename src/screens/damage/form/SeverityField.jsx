import { useController } from "react-hook-form";
import { Pressable, StyleSheet, Text, View } from "react-native";

import Field from "@/components/Field";
import { inputStyles } from "@/components/inputStyles";
import { colors, PRESSED_OPACITY, spacing, textStyles } from "@/designTokens";
import { SEVERITIES } from "@/domain/damageReports";

export default function SeverityField() {
  const { field, fieldState } = useController({
    name: "severity",
    rules: { required: "Choose a severity" },
  });
  return (
    <Field label="Severity" error={fieldState.error?.message}>
      <View role="radiogroup" aria-label="Severity" style={styles.options}>
        {Object.entries(SEVERITIES).map(([severity, { label, description }]) => {
          const isSelected = severity === field.value;
          return (
            <Pressable
              key={severity}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              accessibilityHint={description}
              onPress={() => field.onChange(severity)}
              style={({ pressed }) => [
                inputStyles.frame,
                styles.option,
                fieldState.error && inputStyles.invalid,
                isSelected && styles.selectedOption,
                pressed && styles.pressed,
              ]}
            >
              <Text style={[textStyles.bodyStrong, isSelected && styles.selectedText]}>
                {label}
              </Text>
              <Text style={[styles.description, isSelected && styles.selectedText]}>
                {description}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  option: {
    flexGrow: 1,
    minWidth: "30%",
    minHeight: 60,
    flexDirection: "column",
    justifyContent: "center",
    gap: 2,
    padding: spacing.xs,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primary },
  pressed: { opacity: PRESSED_OPACITY },
  description: { ...textStyles.caption, fontSize: 12 },
  selectedText: { color: colors.onPrimary },
});
