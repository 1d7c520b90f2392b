import { Pressable, StyleSheet, Text, View } from "react-native";

import Icon from "@/components/Icon";
import { colors, spacing, textStyles } from "@/designTokens";

export default function MenuRow({ icon, label, detail, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={detail}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Icon name={icon} size={22} />
      <View style={styles.text}>
        <Text style={textStyles.bodyStrong}>{label}</Text>
        {detail ? <Text style={textStyles.caption}>{detail}</Text> : null}
      </View>
      <Icon name="chevron-forward" color={colors.textMuted} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.inset },
  text: { flex: 1, gap: 2 },
});
