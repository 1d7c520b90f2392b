import { formatNameList } from "@/domain/loadCheckText";
import { formatCount, formatDock } from "@/domain/text";
import { useSiteTime } from "@/hooks/useSiteTime";
import LoadCheckRow from "@/screens/loadCheck/LoadCheckRow";

export default function LoadWarnings({ warnings, siteId }) {
  const { formatRecentTime } = useSiteTime(siteId);
  const cameraWarning = warnings.find(({ type }) => type === "camera_offline");
  const wmsIdsWithoutEvidence = warnings
    .filter(({ type }) => type === "no_evidence")
    .map(({ wmsId }) => wmsId);

  return (
    <>
      {cameraWarning && (
        <LoadCheckRow
          icon="videocam-off"
          tone="warning"
          title={`${formatDock(cameraWarning.dock)} camera is offline`}
          detail={`Last seen ${formatRecentTime(cameraWarning.lastSeenAt)}. Check pallets by hand until it is back.`}
        />
      )}
      {wmsIdsWithoutEvidence.length > 0 && (
        <LoadCheckRow
          icon="image-outline"
          title={`No video or still of ${formatCount(wmsIdsWithoutEvidence.length, "pallet")}`}
          detail={formatNameList(wmsIdsWithoutEvidence)}
        />
      )}
    </>
  );
}
