import { StyleSheet, Text, View } from "react-native";

import Card from "@/components/Card";
import Icon from "@/components/Icon";
import Notice from "@/components/Notice";
import SectionLabel from "@/components/SectionLabel";
import { spacing, textStyles, tones } from "@/designTokens";
import { useUploadQueue } from "@/hooks/useUploadQueue";
import UploadJobRow from "@/screens/profile/UploadJobRow";

export default function UploadQueueSection() {
  const { jobs, hasReadFailed } = useUploadQueue();
  return (
    <View style={styles.section}>
      <SectionLabel>Upload queue</SectionLabel>
      {hasReadFailed && (
        <Notice
          tone="warning"
          message="Some saved reports couldn't be read. They stay on this phone, and Docktally keeps trying."
        />
      )}
      {jobs.map((job) => (
        <UploadJobRow key={job.report.id} job={job} />
      ))}
      {jobs.length === 0 && !hasReadFailed && (
        <Card style={styles.emptyCard}>
          <Icon name="cloud-done-outline" size={22} color={tones.success.text} />
          <Text style={styles.emptyMessage}>All your reports have been sent.</Text>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  emptyCard: { flexDirection: "row", alignItems: "center" },
  emptyMessage: { ...textStyles.body, flex: 1 },
});
