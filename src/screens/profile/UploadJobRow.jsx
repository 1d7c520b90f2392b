import { StyleSheet, Text } from "react-native";

import Button from "@/components/Button";
import Card from "@/components/Card";
import { spacing, textStyles, tones } from "@/designTokens";
import { describeUploadJob, getUnsentReport, isJobStopped } from "@/domain/uploadJobs";
import { useConnectionState } from "@/hooks/useConnectionState";
import { useUploadActions } from "@/hooks/useUploadQueue";
import DamageReportPreview from "@/screens/damage/DamageReportPreview";
import StoppedJobActions from "@/screens/damage/StoppedJobActions";

export default function UploadJobRow({ job }) {
  const { isOnline } = useConnectionState();
  const { retryUpload } = useUploadActions();
  const isStopped = isJobStopped(job);
  return (
    <Card style={styles.card}>
      <DamageReportPreview report={getUnsentReport(job)} />
      <Text style={[textStyles.secondary, isStopped && styles.error]}>
        {describeUploadJob(job)}
      </Text>
      {isStopped && <StoppedJobActions job={job} />}
      {!isStopped && isOnline && (
        <Button
          label="Retry now"
          variant="secondary"
          isLoading={job.status === "uploading"}
          onPress={() => retryUpload(job.report.id)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  error: { color: tones.danger.text },
});
