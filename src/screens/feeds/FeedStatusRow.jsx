import { StyleSheet, Text, View } from "react-native";

import Card from "@/components/Card";
import Icon from "@/components/Icon";
import SplitRow from "@/components/SplitRow";
import Tag from "@/components/Tag";
import { colors, radii, spacing, textStyles } from "@/designTokens";
import { formatDock } from "@/domain/text";
import { useSiteTime } from "@/hooks/useSiteTime";

/** @param {{feed: import("@/types/api").components["schemas"]["FeedStatus"]}} props */
export default function FeedStatusRow({ feed }) {
  const { formatRecentTime } = useSiteTime(feed.siteId);
  const isCamera = feed.source === "vision";
  return (
    <Card style={styles.row}>
      <View style={styles.iconFrame}>
        <Icon name={isCamera ? "videocam-outline" : "server-outline"} size={22} />
      </View>
      <View accessible style={styles.text}>
        <SplitRow>
          <Text style={textStyles.bodyStrong}>
            {isCamera ? `${formatDock(feed.dock)} camera` : "WMS"}
          </Text>
          {isCamera && (
            <Tag
              label={feed.isOnline ? "Online" : "Offline"}
              tone={feed.isOnline ? "success" : "danger"}
            />
          )}
        </SplitRow>
        <Text
          style={textStyles.secondary}
        >{`Last sent data ${formatRecentTime(feed.lastSeenAt)}`}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", borderRadius: radii.control },
  iconFrame: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.inset },
  text: { flex: 1, gap: 2 },
});
