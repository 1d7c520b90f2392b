import { StyleSheet, View } from "react-native";

import { colors, tones } from "@/designTokens";

export default function ProgressBar({ value, total, tone, label, style }) {
  const percentage = total > 0 ? Math.min(100, Math.round((value / total) * 100)) : 0;
  const backgroundColor = tone ? tones[tone].text : colors.primary;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: 2, overflow: "hidden", backgroundColor: colors.border },
  fill: { height: "100%" },
});
