import { StyleSheet, View } from "react-native";

import { colors, spacing, tones } from "@/designTokens";

/** A dot on a vertical line beside `children`. Consecutive entries need no gap between them. */
export default function TimelineEntry({ tone = "neutral", isLast = false, children }) {
  return (
    <View role="listitem" style={styles.entry}>
      <View style={styles.gutter}>
        <View style={[styles.dot, { backgroundColor: tones[tone].text }]} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.content, !isLast && styles.spaced]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: "row", gap: spacing.md },
  gutter: { alignItems: "center", gap: spacing.xs, paddingTop: spacing.xs },
  dot: { width: 12, height: 12, borderRadius: 6 },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  content: { flex: 1, gap: 2 },
  spaced: { paddingBottom: spacing.lg },
});
