import { StyleSheet, Text, View } from "react-native";

import Icon from "@/components/Icon";
import Thumbnail from "@/components/Thumbnail";
import { colors, radii, spacing, textStyles } from "@/designTokens";
import { formatClipDuration, getEvidenceSubject } from "@/domain/evidence";
import { getStatusLabel } from "@/domain/statuses";
import { joinDetails } from "@/domain/text";
import { useIsEvidenceUnavailable } from "@/hooks/useIsEvidenceUnavailable";
import { useSiteTime } from "@/hooks/useSiteTime";

export default function EvidenceTile({ item, onOpen }) {
  const { formatDateTime } = useSiteTime(item.siteId);
  const isUnavailable = useIsEvidenceUnavailable(item);
  const isVideo = item.kind === "video";
  const time = formatDateTime(item.capturedAt);
  const thumbnailPath = item.thumbUrl ?? (isVideo ? null : item.mediaUrl);

  return (
    <View style={styles.tile}>
      <Thumbnail
        path={isUnavailable ? null : thumbnailPath}
        label={`${isVideo ? "Video" : "Still"}, ${getEvidenceSubject(item)}, ${time}`}
        onPress={() => onOpen(item)}
        style={styles.thumbnail}
      >
        {isUnavailable && (
          <>
            <Icon name="cloud-offline-outline" color={colors.textMuted} />
            <Text maxFontSizeMultiplier={1.4} style={styles.unavailable}>
              Unavailable offline
            </Text>
          </>
        )}
        {isVideo && !isUnavailable && (
          <View style={styles.playLabel}>
            <Icon name="play" color={colors.onPrimary} />
            {item.durationSec !== null && (
              <Text style={styles.duration}>{formatClipDuration(item.durationSec)}</Text>
            )}
          </View>
        )}
      </Thumbnail>
      <Text style={textStyles.caption}>
        {joinDetails(item.eventType && getStatusLabel(item.eventType), time)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: "48.5%", gap: spacing.xs },
  thumbnail: {
    aspectRatio: 16 / 10,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
  },
  unavailable: { ...textStyles.caption, textAlign: "center" },
  playLabel: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.scrim,
  },
  duration: { ...textStyles.caption, fontWeight: "700", color: colors.onPrimary },
});
