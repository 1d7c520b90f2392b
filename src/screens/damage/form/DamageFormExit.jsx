import { useNavigation, usePreventRemove, useRoute } from "@react-navigation/native";
import { useEffect } from "react";
import { useFormState } from "react-hook-form";

import DiscardChangesDialog from "@/components/DiscardChangesDialog";
import { useUploadActions } from "@/hooks/useUploadQueue";

/** Leaves the form once `savedReport` is set, and until then asks before input is discarded. */
export default function DamageFormExit({ job, savedReport }) {
  const navigation = useNavigation();
  const { assetId: sourceAssetId, reportId: correctedReportId } = useRoute().params ?? {};
  const { discardReport } = useUploadActions();
  const { isDirty, isSubmitting } = useFormState();

  // Back does nothing during a save, whose failure only this form can show.
  usePreventRemove(isSubmitting && !savedReport, () => {});

  useEffect(() => {
    if (!savedReport) return;
    const { id: reportId, assetId } = savedReport;
    if (correctedReportId) navigation.goBack();
    else if (!assetId) navigation.replace("DamageReport", { reportId });
    else if (assetId === sourceAssetId) navigation.popTo("AssetDetail", { assetId, tab: "damage" });
    else navigation.replace("AssetDetail", { assetId, tab: "damage" });
  }, [navigation, savedReport, sourceAssetId, correctedReportId]);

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
      // A refused attempt has left a job. If it cannot be removed, it stays in Profile's queue.
      onDiscard={() => job && discardReport(job.report).catch(() => {})}
    />
  );
}
