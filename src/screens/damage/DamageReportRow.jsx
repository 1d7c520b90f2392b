import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { memoizeRow } from "@/components/memoizeRow";
import RowCard from "@/components/RowCard";
import { spacing } from "@/designTokens";
import DamageReportPreview from "@/screens/damage/DamageReportPreview";

function DamageReportRow({ report }) {
  const navigation = useNavigation();
  return (
    <RowCard
      onPress={() => navigation.navigate("DamageReport", { reportId: report.id })}
      style={styles.row}
    >
      <DamageReportPreview report={report} />
    </RowCard>
  );
}

export default memoizeRow(DamageReportRow);

const styles = StyleSheet.create({
  row: { padding: spacing.md },
});
