import { useState } from "react";
import { StyleSheet } from "react-native";

import ActionBar from "@/components/ActionBar";
import Button from "@/components/Button";
import { isOpen } from "@/domain/damageReports";
import { useSession } from "@/hooks/useSession";
import StatusChangeSheet from "@/screens/damage/StatusChangeSheet";

export default function ReportStatusActions({ report }) {
  const { canSupervise } = useSession();
  const [nextStatus, setNextStatus] = useState(null);
  return (
    <>
      {canSupervise && isOpen(report) && (
        <ActionBar style={styles.bar}>
          {report.status === "submitted" && (
            <Button
              label="Acknowledge"
              variant="secondary"
              onPress={() => setNextStatus("acknowledged")}
              style={styles.button}
            />
          )}
          <Button
            label="Resolve"
            icon="checkmark"
            onPress={() => setNextStatus("resolved")}
            style={styles.button}
          />
        </ActionBar>
      )}
      <StatusChangeSheet report={report} status={nextStatus} onClose={() => setNextStatus(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", flexWrap: "wrap" },
  button: { flexGrow: 1 },
});
