import { StyleSheet, Text, View } from "react-native";

import Card from "@/components/Card";
import SplitRow from "@/components/SplitRow";
import StatusTag from "@/components/StatusTag";
import { spacing, textStyles } from "@/designTokens";
import StatusHistory from "@/screens/shipments/StatusHistory";

/** @param {{shipment: import("@/types/api").components["schemas"]["Shipment"]}} props */
export default function ShipmentSummary({ shipment }) {
  const details = [
    { label: "Truck", value: shipment.truckPlate },
    { label: "Carrier", value: shipment.carrier },
    { label: "Order", value: shipment.orderReference },
    { label: "WMS ID", value: shipment.wmsShipmentId },
    { label: "Seal", value: shipment.sealNumber },
    // The load check names the current dock.
    { label: "Last dock", value: !shipment.isAtDock && shipment.dock },
  ].filter(({ value }) => value);

  return (
    <Card>
      <SplitRow>
        <Text style={textStyles.title}>{shipment.destination}</Text>
        <StatusTag status={shipment.status} />
      </SplitRow>
      <View style={styles.grid}>
        {details.map(({ label, value }) => (
          <View key={label} accessible style={styles.cell}>
            <Text style={textStyles.caption}>{label}</Text>
            <Text selectable style={textStyles.bodyStrong}>
              {value}
            </Text>
          </View>
        ))}
      </View>
      {shipment.statusHistory.length > 0 && <StatusHistory shipment={shipment} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.md },
  cell: { minWidth: "50%", maxWidth: "100%", gap: 2, paddingRight: spacing.sm },
});
