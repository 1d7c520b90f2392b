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

  const heading = (
    <View style={styles.text}>
      <Tag label={getDiscrepancyLabel(fault.type)} tone="danger" />
      <Text style={textStyles.title}>{getPalletName(fault)}</Text>
    </View>
  );

  return (
    <View style={styles.summary}>
      {onPress ? (
        <Pressable
          role="button"
          onPress={onPress}
          style={({ pressed }) => [styles.line, pressed && styles.pressed]}
        >
          {heading}
          <Icon name="chevron-forward" color={colors.textMuted} />
        </Pressable>
      ) : (
        <View accessible style={styles.line}>
          {heading}
        </View>
      )}
      <View style={styles.line}>
        {frame.path && (
          <Thumbnail
            path={fault.frameThumbUrl ?? frame.path}
            label={frame.label}
            onPress={() => setIsFrameOpen(true)}
          />
        )}
        <View accessible style={styles.text}>
          <Text style={styles.description}>{describeDiscrepancy(fault, shipmentId)}</Text>
          <Text style={textStyles.secondary}>{location}</Text>
        </View>
      </View>
      {isFrameOpen && <PhotoViewer photos={[frame]} onClose={() => setIsFrameOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  description: { ...textStyles.body, lineHeight: 22 },
  pressed: { opacity: PRESSED_OPACITY },
});
