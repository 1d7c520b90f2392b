import { Text } from "react-native";

import Card from "@/components/Card";
import KeyValueRow from "@/components/KeyValueRow";
import SplitRow from "@/components/SplitRow";
import StatusTag from "@/components/StatusTag";
import { textStyles } from "@/designTokens";
import StatusHistory from "@/screens/shipments/StatusHistory";

/** @param {{shipment: import("@/types/api").components["schemas"]["Shipment"]}} props */
export default function ShipmentSummary({ shipment }) {
  const details = [
    { label: "Truck", value: shipment.truckPlate },
    { label: "Dock", value: shipment.dock },
    { label: "Carrier", value: shipment.carrier },
    { label: "Order", value: shipment.orderReference },
    { label: "Seal", value: shipment.sealNumber },
    { label: "WMS ID", value: shipment.wmsShipmentId },
  ].filter(({ value }) => value);

  return (
    <Card>
      <SplitRow>
        <Text style={textStyles.title}>{shipment.destination}</Text>
        <StatusTag status={shipment.status} />
      </SplitRow>
      {details.map(({ label, value }) => (
        <KeyValueRow key={label} label={label} value={value} />
      ))}
      {shipment.statusHistory.length > 0 && <StatusHistory shipment={shipment} />}
    </Card>
  );
}
