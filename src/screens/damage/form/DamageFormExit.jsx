import { useNavigation, usePreventRemove, useRoute } from "@react-navigation/native";
import { useEffect } from "react";
import { useFormState } from "react-hook-form";

import DiscardChangesDialog from "@/components/DiscardChangesDialog";
import { useUploadActions } from "@/hooks/useUploadQueue";

/** Leaves the form once `savedReport` is set, and until then asks before input is discarded. */
export default function DamageFormExit({ reportId, savedReport }) {
  const navigation = useNavigation();
  const { assetId: sourceAssetId, reportId: correctedReportId } = useRoute().params ?? {};
  const { discardReport } = useUploadActions();
  const { isDirty, isSubmitting } = useFormState();

  // Back does nothing during a save, whose failure only this form can show.
  usePreventRemove(isSubmitting && !savedReport, () => {});

  useEffect(() => {
    if (!savedReport) return;
    const { assetId } = savedReport;
    if (correctedReportId) navigation.goBack();
    else if (!assetId) navigation.replace("DamageReport", { reportId });
    else if (assetId === sourceAssetId) navigation.popTo("AssetDetail", { assetId, tab: "damage" });
    else navigation.replace("AssetDetail", { assetId, tab: "damage" });
  }, [navigation, reportId, savedReport, sourceAssetId, correctedReportId]);

  const hasChanges = isDirty && !isSubmitting && !savedReport;
  if (correctedReportId) {
    return (
      <DiscardChangesDialog
        hasChanges={hasChanges}
        message="The report stays on this phone as it was."
      />
    );
  }
  return (
    <DiscardChangesDialog
      hasChanges={hasChanges}
      title="Discard this report?"
      message="Its photos and details will be lost."
      // An unsuccessful submit leaves files. A job that cannot be removed stays in Profile's queue.
      onDiscard={() => discardReport(reportId).catch(() => {})}
    />
  );
}
