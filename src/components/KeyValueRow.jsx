import { StyleSheet, Text } from "react-native";

import SplitRow from "@/components/SplitRow";
import { textStyles } from "@/designTokens";

export default function KeyValueRow({ label, value }) {
  return (
    <SplitRow>
      <Text style={textStyles.secondary}>{label}</Text>
      <Text selectable style={styles.value}>
        {value || "–"}
      </Text>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  value: { ...textStyles.body, fontWeight: "600", flexShrink: 1 },
});
