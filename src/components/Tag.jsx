import { StyleSheet, Text, View } from "react-native";

import Icon from "@/components/Icon";
import { radii, spacing, textStyles, tones } from "@/designTokens";

export default function Tag({ label, tone = "neutral", icon }) {
  const { text: color, fill } = tones[tone];
  return (
    <View style={[styles.tag, { borderColor: color, backgroundColor: fill }]}>
      {icon ? (
        <Icon name={icon} size={14} color={color} />
      ) : (
        <View style={[styles.dot, { backgroundColor: color }]} />
      )}
      <Text style={[styles.label, { color }]}>{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.tag,
    borderWidth: 1,
  },
  dot: { width: 6, height: 6, borderRadius: 3 },
  label: { ...textStyles.overline, letterSpacing: 0.6, flexShrink: 1 },
});
