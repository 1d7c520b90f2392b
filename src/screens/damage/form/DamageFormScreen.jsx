import { useState } from "react";

import QueryFallback from "@/components/QueryFallback";
import Screen from "@/components/Screen";
import { getAssetValues, getJobValues, getShipmentValues } from "@/domain/damageForm";
import { useAsset } from "@/hooks/useAssets";
import { useSession } from "@/hooks/useSession";
import { useShipment } from "@/hooks/useShipments";
import { useUploadJob } from "@/hooks/useUploadQueue";
import DamageForm from "@/screens/damage/form/DamageForm";

/** Opens the form empty, or prefilled from `assetId`, `shipmentId` or the unsent `reportId`. */
export default function DamageFormScreen({ route }) {
  const { assetId, shipmentId, reportId } = route.params ?? {};
  const { site } = useSession();
  const assetQuery = useAsset(assetId);
  const shipmentQuery = useShipment(shipmentId);
  const job = useUploadJob(reportId);

  function findInitialValues() {
    if (job) return getJobValues(job);
    if (assetId) return assetQuery.data && getAssetValues(assetQuery.data);
    if (shipmentId) return shipmentQuery.data && getShipmentValues(shipmentQuery.data);
    return { siteId: site.id };
  }

  // Kept in state, so that the form and its input survive the source leaving the cache.
  const [initialValues, setInitialValues] = useState(findInitialValues);
  if (initialValues) return <DamageForm initialValues={initialValues} />;

  const loadedValues = findInitialValues();
  if (loadedValues) setInitialValues(loadedValues);
  return (
    <Screen>
      <QueryFallback query={assetId ? assetQuery : shipmentQuery} />
    </Screen>
  );
}
