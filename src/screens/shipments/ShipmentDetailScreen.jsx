import { useLayoutEffect } from "react";

import QueryFallback from "@/components/QueryFallback";
import RecordList from "@/components/RecordList";
import Screen from "@/components/Screen";
import SectionLabel from "@/components/SectionLabel";
import SplitRow from "@/components/SplitRow";
import { getManifestWarning } from "@/domain/loadProgress";
import { useConnectionState } from "@/hooks/useConnectionState";
import { useShipment, useShipmentAssets } from "@/hooks/useShipments";
import { useSiteTime } from "@/hooks/useSiteTime";
import AssetRow from "@/screens/assets/AssetRow";
import LoadCheckSection from "@/screens/loadCheck/LoadCheckSection";
import ShipmentShareAction from "@/screens/sharing/ShipmentShareAction";
import LoadedCount from "@/screens/shipments/LoadedCount";
import ShipmentActions from "@/screens/shipments/ShipmentActions";
import ShipmentSummary from "@/screens/shipments/ShipmentSummary";

const EMPTY_MESSAGE = {
  icon: "cube-outline",
  message: "No pallets yet – they appear once the WMS lists them.",
};

export default function ShipmentDetailScreen({ navigation, route }) {
  const { shipmentId, alertId } = route.params;
  const shipmentQuery = useShipment(shipmentId);
  const assetsQuery = useShipmentAssets(shipmentId);
  const shipment = shipmentQuery.data;
  const { syncData } = useConnectionState();
  const { formatRecentTime } = useSiteTime(shipment?.siteId);

  useLayoutEffect(() => {
    if (shipment) navigation.setOptions({ title: shipment.number });
  }, [navigation, shipment]);

  if (!shipment) {
    return (
      <Screen>
        <QueryFallback query={shipmentQuery} />
      </Screen>
    );
  }

  const renderAsset = ({ item }) => (
    <AssetRow
      asset={item}
      detail={item.loadedAt ? `Loaded ${formatRecentTime(item.loadedAt)}` : item.sku}
      warning={getManifestWarning(shipment, item)}
    />
  );

  return (
    <Screen>
      <RecordList
        // Tapping an alert on this screen returns to the top, where the load check is.
        key={alertId}
        query={assetsQuery}
        renderItem={renderAsset}
        empty={EMPTY_MESSAGE}
        onRefresh={syncData}
        header={
          <>
            <LoadCheckSection shipment={shipment} />
            <ShipmentSummary shipment={shipment} />
            <SplitRow>
              <SectionLabel>Pallets</SectionLabel>
              <LoadedCount shipment={shipment} />
            </SplitRow>
          </>
        }
      />
      <ShipmentActions shipment={shipment} />
      <ShipmentShareAction shipment={shipment} hasPallets={assetsQuery.data?.length > 0} />
    </Screen>
  );
}
