import { StyleSheet, Text, View } from "react-native";

import Button from "@/components/Button";
import Icon from "@/components/Icon";
import { colors, radii, spacing, textStyles } from "@/designTokens";

/** Explains why there is no content, and offers the next step. */
export default function StateMessage({ icon, title, message, action }) {
  return (
    <View style={styles.container}>
      <View style={styles.iconFrame}>
        <Icon name={icon} size={30} color={colors.textSecondary} />
      </View>
      {title ? (
        <Text role="heading" style={styles.title}>
          {title}
        </Text>
      ) : null}
      {message ? <Text style={styles.message}>{message}</Text> : null}
      {action && <Button variant="secondary" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.xxl,
  },
  iconFrame: {
    width: 64,
    height: 64,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  title: { ...textStyles.heading, textAlign: "center" },
  message: { ...textStyles.secondary, maxWidth: 300, lineHeight: 22, textAlign: "center" },
  action: { minWidth: 160, marginTop: spacing.md },
});
