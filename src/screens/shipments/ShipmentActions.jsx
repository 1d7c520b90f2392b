import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import ActionBar from "@/components/ActionBar";
import Button from "@/components/Button";

export default function ShipmentActions({ shipment }) {
  const navigation = useNavigation();
  return (
    <ActionBar style={styles.bar}>
      <Button
        label="Report damage"
        variant="secondary"
        onPress={() => navigation.navigate("DamageForm", { shipmentId: shipment.id })}
        style={styles.button}
      />
      <Button
        label="Proof of load"
        icon="videocam"
        isDisabled={!shipment.hasEvidence}
        disabledReason="No video or stills yet"
        onPress={() => navigation.navigate("ProofOfLoad", { shipmentId: shipment.id })}
        style={styles.button}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", flexWrap: "wrap" },
  button: { flexGrow: 1 },
});
