import { StyleSheet, Text, View } from "react-native";

import SplitRow from "@/components/SplitRow";
import TimelineEntry from "@/components/TimelineEntry";
import { colors, spacing, textStyles } from "@/designTokens";
import { getStatusLabel, getStatusTone } from "@/domain/statuses";
import { useSiteTime } from "@/hooks/useSiteTime";

export default function StatusHistory({ shipment }) {
  const { formatDateTime } = useSiteTime(shipment.siteId);
  return (
    <View role="list" aria-label="Status history" style={styles.history}>
      {shipment.statusHistory.map(({ status, at }, index) => {
        const isCurrent = status === shipment.status;
        return (
          <TimelineEntry
            key={status}
            tone={isCurrent ? getStatusTone(status) : "neutral"}
            isLast={index === shipment.statusHistory.length - 1}
          >
            <SplitRow>
              <Text style={isCurrent ? textStyles.bodyStrong : textStyles.secondary}>
                {getStatusLabel(status)}
              </Text>
              <Text style={textStyles.secondary}>{formatDateTime(at)}</Text>
            </SplitRow>
          </TimelineEntry>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  history: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
});
