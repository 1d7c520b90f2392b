import { useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import Icon from "@/components/Icon";
import PhotoViewer from "@/components/PhotoViewer";
import Thumbnail from "@/components/Thumbnail";
import { colors, PRESSED_OPACITY, spacing, TOUCH_TARGET } from "@/designTokens";
import DamagePhoto from "@/screens/damage/DamagePhoto";

/**
 * Shows `photos` ({uri} or {path, thumbnailPath}) as tiles that open full screen.
 * `children` fills one more tile.
 */
export default function PhotoGrid({ photos, columnCount = 3, caption, onRemove, children }) {
  const [openIndex, setOpenIndex] = useState(null);
  // Rounded down, so that a rounding error cannot wrap the last column.
  const cellStyle = [styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }];

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={index} style={cellStyle}>
          <Thumbnail
            label={`Open photo ${index + 1}`}
            onPress={() => setOpenIndex(index)}
            style={styles.fill}
          >
            <DamagePhoto uri={photo.uri} path={photo.thumbnailPath} style={styles.fill} />
          </Thumbnail>
          {onRemove && (
            <Pressable
              role="button"
              aria-label={`Remove photo ${index + 1}`}
              onPress={() => onRemove(photo)}
              style={({ pressed }) => [styles.removeTarget, pressed && styles.pressed]}
            >
              <View style={styles.removeBadge}>
                <Icon name="close" size={18} color={colors.onPrimary} />
              </View>
            </Pressable>
          )}
        </View>
      ))}
      {children && <View style={cellStyle}>{children}</View>}
      {openIndex !== null && (
        <PhotoViewer
          photos={photos.map((photo, index) => ({
            ...photo,
            label: `Photo ${index + 1}`,
            caption,
          }))}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { aspectRatio: 1, padding: spacing.xs },
  fill: { flex: 1 },
  removeTarget: {
    position: "absolute",
    top: 0,
    right: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
  removeBadge: {
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.onPrimary,
    backgroundColor: colors.primary,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
