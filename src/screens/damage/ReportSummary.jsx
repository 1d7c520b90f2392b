import { StyleSheet, Text, View } from "react-native";

import Card from "@/components/Card";
import KeyValueRow from "@/components/KeyValueRow";
import SplitRow from "@/components/SplitRow";
import StatusTag from "@/components/StatusTag";
import { spacing, textStyles } from "@/designTokens";
import { SEVERITIES } from "@/domain/damageReports";
import { joinDetails } from "@/domain/text";
import { useSiteTime } from "@/hooks/useSiteTime";

/** What was reported, by whom and when. `children` goes under the heading. */
export default function ReportSummary({ report, children }) {
  const { formatDateTime } = useSiteTime(report.siteId);
  const severity = SEVERITIES[report.severity];
  return (
    <Card>
      <View style={styles.heading}>
        <SplitRow>
          <Text style={styles.wmsId}>{report.wmsId}</Text>
          <StatusTag status={report.status} />
        </SplitRow>
        <Text role="heading" style={textStyles.title}>
          {report.typeLabel}
        </Text>
      </View>
      {children}
      {report.note ? (
        <Text selectable style={textStyles.body}>
          {report.note}
        </Text>
      ) : null}
      <KeyValueRow label="Severity" value={joinDetails(severity.label, severity.description)} />
      <KeyValueRow label="Reported by" value={report.createdByName} />
      <KeyValueRow label="Reported at" value={formatDateTime(report.createdAt)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  wmsId: { ...textStyles.secondary, fontWeight: "700" },
});
