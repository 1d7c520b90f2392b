import { StyleSheet, Text, View } from "react-native";

import SplitRow from "@/components/SplitRow";
import StatusTag from "@/components/StatusTag";
import { colors, radii, spacing, textStyles, tones } from "@/designTokens";
import { SEVERITIES } from "@/domain/damageReports";
import { joinDetails } from "@/domain/text";
import { useSiteTime } from "@/hooks/useSiteTime";
import DamagePhoto from "@/screens/damage/DamagePhoto";

/** @param {{report: import("@/types/api").components["schemas"]["DamageReport"]}} props */
export default function DamageReportPreview({ report }) {
  const { formatRecentTime } = useSiteTime(report.siteId);
  const severity = SEVERITIES[report.severity];

  return (
    <View style={styles.row}>
      <DamagePhoto uri={report.photoUris?.[0]} path={report.thumbUrls?.[0]} style={styles.photo} />
      <View style={styles.text}>
        <SplitRow>
          <Text style={textStyles.bodyStrong}>{report.wmsId}</Text>
          <StatusTag status={report.status} />
        </SplitRow>
        <Text style={textStyles.secondary}>
          {`${report.typeLabel} · `}
          <Text style={[styles.severity, { color: tones[severity.tone].text }]}>
            {severity.label}
          </Text>
        </Text>
        <Text style={textStyles.caption}>
          {joinDetails(formatRecentTime(report.createdAt), report.createdByName)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  photo: { width: 72, height: 72, borderRadius: radii.tag, backgroundColor: colors.inset },
  text: { flex: 1, justifyContent: "center", gap: spacing.xs },
  severity: { fontWeight: "700" },
});
