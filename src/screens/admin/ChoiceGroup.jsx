import { StyleSheet, View } from "react-native";

import Field from "@/components/Field";
import { inputStyles } from "@/components/inputStyles";
import { colors } from "@/designTokens";

/** Frames ChoiceRow children as one form field. */
export default function ChoiceGroup({ role, label, error, children }) {
  return (
    <Field label={label} error={error}>
      <View
        role={role}
        aria-label={label}
        style={[inputStyles.frame, styles.rows, error && inputStyles.invalid]}
      >
        {children}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The background shows through the gaps as separators.
  rows: {
    flexDirection: "column",
    alignItems: "stretch",
    gap: 1,
    overflow: "hidden",
    backgroundColor: colors.border,
  },
});
