import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import DateTimeField from "@/components/DateTimeField";
import { spacing } from "@/designTokens";

export default function StartTimeFields({ control, validateStartTime }) {
  const { field: dateField } = useController({
    control,
    name: "startDate",
    rules: { deps: "startTime" },
  });
  const { field: timeField, fieldState } = useController({
    control,
    name: "startTime",
    rules: { validate: validateStartTime },
  });
  return (
    <View style={styles.fields}>
      <View style={styles.field}>
        <DateTimeField
          label="Start date"
          mode="date"
          value={dateField.value}
          onChange={dateField.onChange}
        />
      </View>
      <View style={styles.field}>
        <DateTimeField
          label="Start time"
          mode="time"
          value={timeField.value}
          onChange={timeField.onChange}
          error={fieldState.error?.message}
          hint="Time at the site"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  field: { flexGrow: 1, flexBasis: 150 },
});
