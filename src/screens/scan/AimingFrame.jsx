import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "@/designTokens";

const FRAME_SIZE = 270;
const CORNER_SIZE = 40;
const CORNER_WIDTH = 5;
const CORNER_OFFSET = -4;
const CORNER_STYLES = [
  { top: CORNER_OFFSET, left: CORNER_OFFSET },
  { top: CORNER_OFFSET, right: CORNER_OFFSET, transform: [{ rotate: "90deg" }] },
  { bottom: CORNER_OFFSET, right: CORNER_OFFSET, transform: [{ rotate: "180deg" }] },
  { bottom: CORNER_OFFSET, left: CORNER_OFFSET, transform: [{ rotate: "270deg" }] },
];

/** Dims the camera preview around a clear frame. */
export default function AimingFrame() {
  return (
    <>
      <View style={styles.scrim} />
      <View style={styles.middleRow}>
        <View style={styles.scrim} />
        <View style={styles.frame}>
          {CORNER_STYLES.map((cornerStyle, index) => (
            <View key={index} style={[styles.corner, cornerStyle]} />
          ))}
        </View>
        <View style={styles.scrim} />
      </View>
      <View style={styles.scrim} />
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { flexGrow: 1, flexShrink: 1, flexBasis: spacing.xxl, backgroundColor: colors.scrim },
  middleRow: {
    flexDirection: "row",
    flexBasis: FRAME_SIZE,
    flexShrink: 1,
    minHeight: 2 * CORNER_SIZE,
    zIndex: 1,
  },
  frame: { flexBasis: FRAME_SIZE, flexShrink: 1, zIndex: 1 },
  corner: {
    position: "absolute",
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderTopWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderTopLeftRadius: radii.card,
    borderColor: colors.onPrimary,
  },
});
