import { Text } from "react-native";

import RecordList from "@/components/RecordList";
import { textStyles } from "@/designTokens";
import { useDamageReports } from "@/hooks/useDamageReports";
import DamageReportRow from "@/screens/damage/DamageReportRow";

function renderReport({ item }) {
  return <DamageReportRow report={item} />;
}

export default function DamageReportList({ filters, ...listProps }) {
  const query = useDamageReports(filters);
  return (
    <RecordList
      query={query}
      renderItem={renderReport}
      header={
        query.isPartial &&
        query.error && (
          <Text style={textStyles.caption}>Showing only reports made on this phone.</Text>
        )
      }
      aria-label="Damage reports"
      {...listProps}
    />
  );
}
