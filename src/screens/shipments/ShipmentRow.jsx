import { useNavigation } from "@react-navigation/native";
import { Text } from "react-native";

import { memoizeRow } from "@/components/memoizeRow";
import ProgressBar from "@/components/ProgressBar";
import RowCard from "@/components/RowCard";
import SplitRow from "@/components/SplitRow";
import StatusTag from "@/components/StatusTag";
import { textStyles } from "@/designTokens";
import { isShortLoaded } from "@/domain/loadProgress";
import { formatDock, joinDetails } from "@/domain/text";
import { useSiteTime } from "@/hooks/useSiteTime";
import DockMarks from "@/screens/loadCheck/DockMarks";
import LoadedCount from "@/screens/shipments/LoadedCount";

/** @param {{shipment: import("@/types/api").components["schemas"]["Shipment"]}} props */
function ShipmentRow({ shipment }) {
  const navigation = useNavigation();
  const { formatRecentTime } = useSiteTime(shipment.siteId);

  return (
    <RowCard onPress={() => navigation.navigate("ShipmentDetail", { shipmentId: shipment.id })}>
      <SplitRow>
        <Text style={textStyles.heading}>{shipment.number}</Text>
        <StatusTag status={shipment.status} />
      </SplitRow>
      <Text numberOfLines={2} style={textStyles.secondary}>
        {joinDetails(
          shipment.destination,
          shipment.truckPlate,
          !shipment.isAtDock && formatDock(shipment.dock),
        )}
      </Text>
      <DockMarks shipment={shipment} />
      <ProgressBar
        value={shipment.loadedAssetCount}
        total={shipment.expectedAssetCount}
        tone={isShortLoaded(shipment) ? "warning" : undefined}
      />
      <SplitRow>
        <LoadedCount shipment={shipment} />
        <Text style={textStyles.caption}>{`Updated ${formatRecentTime(shipment.updatedAt)}`}</Text>
      </SplitRow>
    </RowCard>
  );
}

export default memoizeRow(ShipmentRow);
