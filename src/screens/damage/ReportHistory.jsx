import { Text, View } from "react-native";

import Card from "@/components/Card";
import TimelineEntry from "@/components/TimelineEntry";
import { textStyles } from "@/designTokens";
import { getStatusLabel, getStatusTone } from "@/domain/statuses";
import { useSiteTime } from "@/hooks/useSiteTime";

export default function ReportHistory({ report }) {
  const { formatDateTime } = useSiteTime(report.siteId);
  const changes = [...report.history].reverse();
  return (
    <Card title="History">
      <View role="list" aria-label="Report history">
        {changes.map(({ status, userName, at, note }, index) => (
          <TimelineEntry
            key={status}
            tone={getStatusTone(status)}
            isLast={index === changes.length - 1}
          >
            <Text style={textStyles.bodyStrong}>{`${getStatusLabel(status)} by ${userName}`}</Text>
            {note ? <Text style={textStyles.secondary}>{note}</Text> : null}
            <Text style={textStyles.caption}>{formatDateTime(at)}</Text>
          </TimelineEntry>
        ))}
      </View>
    </Card>
  );
}
