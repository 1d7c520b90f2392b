import { StyleSheet, Text, View } from "react-native";

import Card from "@/components/Card";
import { memoizeRow } from "@/components/memoizeRow";
import SplitRow from "@/components/SplitRow";
import Tag from "@/components/Tag";
import { spacing, textStyles } from "@/designTokens";
import { formatDock } from "@/domain/text";
import EvidenceTile from "@/screens/evidence/EvidenceTile";

function EvidenceCard({ title, dock, warning, items, onOpen }) {
  return (
    <Card>
      <SplitRow>
        <Text role="heading" style={textStyles.bodyStrong}>
          {title}
        </Text>
        <Text style={textStyles.secondary}>{formatDock(dock)}</Text>
      </SplitRow>
      {warning ? <Tag label={warning} tone="danger" icon="warning" /> : null}
      <View style={styles.grid}>
        {items.map((item) => (
          <EvidenceTile key={item.id} item={item} onOpen={onOpen} />
        ))}
      </View>
    </Card>
  );
}

export default memoizeRow(EvidenceCard);

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    rowGap: spacing.md,
  },
});
