import { useNavigation } from "@react-navigation/native";

import { describeDockAssignment } from "@/domain/loadCheckText";
import { useSession } from "@/hooks/useSession";
import { useSiteTime } from "@/hooks/useSiteTime";
import LoadCheckRow from "@/screens/loadCheck/LoadCheckRow";

export default function DockRow({ shipment }) {
  const navigation = useNavigation();
  const { canSupervise } = useSession();
  const { formatRecentTime } = useSiteTime(shipment.siteId);
  const label = shipment.isAtDock ? "Change" : "Assign";
  const action = {
    label,
    accessibilityLabel: `${label} dock`,
    onPress: () => navigation.navigate("DockAssignment", { shipmentId: shipment.id }),
  };
  return (
    <LoadCheckRow
      icon="location-outline"
      title={describeDockAssignment(shipment, formatRecentTime)}
      action={canSupervise && action}
    />
  );
}
