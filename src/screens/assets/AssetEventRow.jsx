import { useState } from "react";
import { StyleSheet, Text, View } from "react-native";

import { memoizeRow } from "@/components/memoizeRow";
import PhotoViewer from "@/components/PhotoViewer";
import Thumbnail from "@/components/Thumbnail";
import TimelineEntry from "@/components/TimelineEntry";
import { spacing, textStyles } from "@/designTokens";
import { getStatusLabel, getStatusTone } from "@/domain/statuses";
import { formatDock, joinDetails } from "@/domain/text";
import { useSiteTime } from "@/hooks/useSiteTime";

const SOURCE_LABELS = { vision: "Camera", wms: "WMS", user: "App" };

/**
 * @param {object} props
 * @param {import("@/types/api").components["schemas"]["AssetEvent"]} props.event
 * @param {boolean} props.isLast
 */
function AssetEventRow({ event, isLast }) {
  const { formatDateTime } = useSiteTime(event.siteId);
  const [isFrameOpen, setIsFrameOpen] = useState(false);
  const outcome = event.status ?? event.type;
  const title = getStatusLabel(outcome);
  const time = formatDateTime(event.at);

  return (
    <TimelineEntry tone={getStatusTone(outcome)} isLast={isLast}>
      <View style={styles.row}>
        <View style={styles.text}>
          <Text role="heading" style={textStyles.bodyStrong}>
            {title}
          </Text>
          <Text style={textStyles.secondary}>
            {joinDetails(event.location || formatDock(event.dock), SOURCE_LABELS[event.source])}
          </Text>
          <Text style={textStyles.caption}>{time}</Text>
        </View>
        {event.frameUrl && (
          <Thumbnail
            path={event.frameThumbUrl ?? event.frameUrl}
            label={`Camera frame, ${title}`}
            onPress={() => setIsFrameOpen(true)}
          />
        )}
      </View>
      {isFrameOpen && (
        <PhotoViewer
          photos={[{ path: event.frameUrl, label: title, caption: time }]}
          onClose={() => setIsFrameOpen(false)}
        />
      )}
    </TimelineEntry>
  );
}

export default memoizeRow(AssetEventRow);

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  text: { flex: 1, gap: spacing.xs, paddingBottom: spacing.sm },
});
