import { StyleSheet, View } from "react-native";

import Tag from "@/components/Tag";
import { spacing } from "@/designTokens";
import { formatDock } from "@/domain/text";

/** A shipment row's tags for the dock that its truck stands at, and for a discrepancy. */
export default function DockMarks({ shipment }) {
  if (!shipment.isAtDock && !shipment.hasDiscrepancy) return null;
  return (
    <View style={styles.marks}>
      {shipment.isAtDock && (
        <Tag label={formatDock(shipment.dock)} tone="neutral" icon="location" />
      )}
      {shipment.hasDiscrepancy && <Tag label="Wrong load" tone="danger" icon="warning" />}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
