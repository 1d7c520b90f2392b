import { StyleSheet, Text, View } from "react-native";

import Button from "@/components/Button";
import Icon from "@/components/Icon";
import { colors, spacing, textStyles, tones } from "@/designTokens";

/** A line of the load check card. `action` holds Button props. */
export default function LoadCheckRow({ icon, tone, title, detail, action }) {
  return (
    <View style={[styles.row, tone && { backgroundColor: tones[tone].fill }]}>
      <View accessible style={styles.content}>
        <Icon name={icon} color={tone ? tones[tone].text : colors.textSecondary} />
        <View style={styles.text}>
          <Text style={[textStyles.bodyStrong, tone && { color: tones[tone].text }]}>{title}</Text>
          {detail ? <Text style={textStyles.secondary}>{detail}</Text> : null}
        </View>
      </View>
      {action && <Button variant="text" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    alignItems: "center",
    padding: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flexShrink: 1, gap: 2, justifyContent: "center" },
});
