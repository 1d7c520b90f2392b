import { StyleSheet, Text, View } from "react-native";

import { colors, spacing, textStyles, tones } from "@/designTokens";
import { useErrorAnnouncement } from "@/hooks/useErrorAnnouncement";

/** Puts a label above a form control, and its error or hint below. */
export default function Field({ label, error, hint, children }) {
  useErrorAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text style={styles.label}>{label}</Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" style={styles.error}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text style={textStyles.caption}>{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  label: { ...textStyles.overline, color: colors.textSecondary },
  error: { ...textStyles.secondary, fontWeight: "600", color: tones.danger.text },
});
