import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import Button from "@/components/Button";
import ConfirmDialog from "@/components/ConfirmDialog";
import Notice from "@/components/Notice";
import { spacing } from "@/designTokens";
import { useUploadActions } from "@/hooks/useUploadQueue";

/** What the author can do with a failed or refused report. */
export default function StoppedJobActions({ job: { report, status }, onDiscarded }) {
  const navigation = useNavigation();
  const { discardReport, retryUpload } = useUploadActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const [hasDiscardFailed, setHasDiscardFailed] = useState(false);

  function confirmDiscard() {
    setIsConfirming(false);
    discardReport(report.id).then(onDiscarded, () => setHasDiscardFailed(true));
  }

  return (
    <>
      {hasDiscardFailed && <Notice message="The report couldn't be removed. Try again." />}
      <View style={styles.buttons}>
        <Button
          label="Discard"
          variant="danger"
          onPress={() => setIsConfirming(true)}
          style={styles.button}
        />
        <Button
          label="Retry"
          variant={status === "failed" ? "primary" : "secondary"}
          onPress={() => retryUpload(report.id)}
          style={styles.button}
        />
        <Button
          label="Correct"
          variant={status === "refused" ? "primary" : "secondary"}
          onPress={() => navigation.navigate("DamageForm", { reportId: report.id })}
          style={styles.button}
        />
      </View>
      <ConfirmDialog
        isVisible={isConfirming}
        title="Discard this report?"
        message={`The report on ${report.wmsId} and its photos are deleted from this phone and never sent.`}
        confirmLabel="Discard report"
        cancelLabel="Keep report"
        isDestructive
        onConfirm={confirmDiscard}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1 },
});
