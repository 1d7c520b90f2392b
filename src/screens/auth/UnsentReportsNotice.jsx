import Notice from "@/components/Notice";
import { formatCount } from "@/domain/text";
import { useStoredJobCount } from "@/hooks/useUploadQueue";

export default function UnsentReportsNotice() {
  const jobCount = useStoredJobCount();
  if (!jobCount) return null;
  return (
    <Notice
      tone="warning"
      title={`${formatCount(jobCount, "unsent report")} on this phone`}
      message="A damage report is sent when the person who made it signs in."
    />
  );
}
