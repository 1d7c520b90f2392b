import { StyleSheet, View } from "react-native";

import { colors, radii } from "@/designTokens";

const CORNER_SIZE = 40;
const CORNER_WIDTH = 5;
const CORNER_OFFSET = -2;
const CORNER_STYLES = [
  { top: CORNER_OFFSET, left: CORNER_OFFSET },
  { top: CORNER_OFFSET, right: CORNER_OFFSET, transform: [{ rotate: "90deg" }] },
  { bottom: CORNER_OFFSET, right: CORNER_OFFSET, transform: [{ rotate: "180deg" }] },
  { bottom: CORNER_OFFSET, left: CORNER_OFFSET, transform: [{ rotate: "270deg" }] },
];

export default function AimingFrame() {
  return (
    <View style={styles.frame}>
      {CORNER_STYLES.map((cornerStyle, index) => (
        <View key={index} style={[styles.corner, cornerStyle]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    width: "100%",
    maxWidth: 270,
    maxHeight: 270,
    borderRadius: radii.card,
    // Dims the preview outside the frame.
    boxShadow: `0 0 0 600px ${colors.scrim}`,
  },
  corner: {
    position: "absolute",
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderTopWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderTopLeftRadius: radii.card - CORNER_OFFSET,
    borderColor: colors.onPrimary,
  },
});
