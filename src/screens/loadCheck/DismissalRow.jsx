import { getDiscrepancyLabel, getPalletName } from "@/domain/loadCheckText";
import { joinDetails } from "@/domain/text";
import { useSiteTime } from "@/hooks/useSiteTime";
import LoadCheckRow from "@/screens/loadCheck/LoadCheckRow";

export default function DismissalRow({ dismissal, siteId }) {
  const { formatRecentTime } = useSiteTime(siteId);
  const attribution = joinDetails(
    getDiscrepancyLabel(dismissal.type),
    dismissal.dismissedByName,
    formatRecentTime(dismissal.dismissedAt),
  );
  return (
    <LoadCheckRow
      icon="chatbox-outline"
      title={`Dismissed: ${getPalletName(dismissal)}`}
      detail={`“${dismissal.note}”\n${attribution}`}
    />
  );
}
