import { useNavigation } from "@react-navigation/native";
import { Text } from "react-native";

import Card from "@/components/Card";
import KeyValueRow from "@/components/KeyValueRow";
import MenuGroup from "@/components/MenuGroup";
import MenuRow from "@/components/MenuRow";
import ScrollContent from "@/components/ScrollContent";
import { textStyles } from "@/designTokens";
import { getStatusLabel } from "@/domain/statuses";
import { joinDetails } from "@/domain/text";
import { useConnectionState } from "@/hooks/useConnectionState";
import { useSiteTime } from "@/hooks/useSiteTime";

/** @param {{asset: import("@/types/api").components["schemas"]["Asset"]}} props */
export default function AssetGeneralTab({ asset }) {
  const navigation = useNavigation();
  const { syncData } = useConnectionState();
  const { formatRecentTime } = useSiteTime(asset.siteId);
  const { dims, shipmentId, weightKg } = asset;

  return (
    <ScrollContent onRefresh={syncData}>
      <Card title="Current location">
        <Text style={textStyles.title}>{asset.location || "Unknown"}</Text>
        <Text style={textStyles.secondary}>
          {joinDetails(
            getStatusLabel(asset.movementStatus),
            `Updated ${formatRecentTime(asset.updatedAt)}`,
          )}
        </Text>
      </Card>
      {shipmentId && (
        <MenuGroup>
          <MenuRow
            icon="cube-outline"
            label={`Shipment ${asset.shipmentNumber}`}
            onPress={() => navigation.navigate("ShipmentDetail", { shipmentId })}
          />
        </MenuGroup>
      )}
      <Card title="Details">
        <KeyValueRow label="WMS ID" value={asset.wmsId} />
        <KeyValueRow label="Marker code" value={asset.markerCode} />
        <KeyValueRow label="SKU" value={asset.sku} />
        <KeyValueRow label="Quantity" value={asset.quantity} />
        <KeyValueRow label="Weight" value={weightKg && `${weightKg} kg`} />
        <KeyValueRow label="Dimensions" value={dims && `${dims.l} × ${dims.w} × ${dims.h} cm`} />
        {!shipmentId && <KeyValueRow label="Shipment" value="Not on a shipment" />}
      </Card>
    </ScrollContent>
  );
}
