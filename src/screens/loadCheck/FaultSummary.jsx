import { useState } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";

import Icon from "@/components/Icon";
import PhotoViewer from "@/components/PhotoViewer";
import Tag from "@/components/Tag";
import Thumbnail from "@/components/Thumbnail";
import { colors, PRESSED_OPACITY, spacing, textStyles } from "@/designTokens";
import {
  describeDiscrepancy,
  describeDiscrepancyLocation,
  getDiscrepancyLabel,
  getPalletName,
} from "@/domain/loadCheckText";
import { useSiteTime } from "@/hooks/useSiteTime";

/** A pallet at fault: what is wrong, where it is, and the camera's frame of its load. */
export default function FaultSummary({ fault, shipmentId, siteId, onPress }) {
  const { formatRecentTime } = useSiteTime(siteId);
  const [isFrameOpen, setIsFrameOpen] = useState(false);
  const location = describeDiscrepancyLocation(fault, formatRecentTime);
  const frame = {
    path: fault.frameUrl,
    label: `Camera frame of ${getPalletName(fault)}`,
    caption: location,
  };

  const description = (
    <>
      <Tag label={getDiscrepancyLabel(fault.type)} tone="danger" />
      <View style={styles.nameRow}>
        <Text style={styles.name}>{getPalletName(fault)}</Text>
        {onPress && <Icon name="chevron-forward" color={colors.textMuted} />}
      </View>
      <Text style={textStyles.body}>{describeDiscrepancy(fault, shipmentId)}</Text>
      <Text style={textStyles.secondary}>{location}</Text>
    </>
  );

  return (
    <View style={styles.summary}>
      {onPress ? (
        <Pressable
          role="button"
          onPress={onPress}
          style={({ pressed }) => [styles.description, pressed && styles.pressed]}
        >
          {description}
        </Pressable>
      ) : (
        <View accessible style={styles.description}>
          {description}
        </View>
      )}
      {frame.path && (
        <Thumbnail
          path={fault.frameThumbUrl ?? frame.path}
          label={frame.label}
          onPress={() => setIsFrameOpen(true)}
        />
      )}
      {isFrameOpen && <PhotoViewer photos={[frame]} onClose={() => setIsFrameOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", gap: spacing.md },
  description: { flex: 1, gap: spacing.xs },
  pressed: { opacity: PRESSED_OPACITY },
  nameRow: { flexDirection: "row", alignItems: "center", gap: 2 },
  name: { ...textStyles.title, flexShrink: 1 },
});
