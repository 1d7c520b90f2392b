import { useNavigation } from "@react-navigation/native";

import { formatLoadedCount } from "@/domain/loadProgress";
import LoadCheckRow from "@/screens/loadCheck/LoadCheckRow";

export default function SharedTruckRow({ shipment }) {
  const navigation = useNavigation();
  return (
    <LoadCheckRow
      icon="git-merge-outline"
      title={`Same truck as ${shipment.number}`}
      detail={`${formatLoadedCount(shipment)}, counted above`}
      action={{
        label: "Open",
        accessibilityLabel: `Open ${shipment.number}`,
        onPress: () => navigation.push("ShipmentDetail", { shipmentId: shipment.id }),
      }}
    />
  );
}
