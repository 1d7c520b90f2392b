import { StyleSheet, Text, View } from "react-native";

import Button from "@/components/Button";
import Icon from "@/components/Icon";
import { radii, spacing, textStyles, tones } from "@/designTokens";
import { useErrorAnnouncement } from "@/hooks/useErrorAnnouncement";

const ICONS_BY_TONE = {
  neutral: "information-circle",
  info: "information-circle",
  success: "checkmark-circle",
  warning: "warning",
  danger: "alert-circle",
};

export default function Notice({ tone = "danger", title, message, action }) {
  const { text: color, fill } = tones[tone];
  useErrorAnnouncement(tone === "danger" ? (title ?? message) : undefined);
  return (
    <View style={[styles.notice, { borderColor: color, backgroundColor: fill }]}>
      <View accessible role="alert" aria-live="polite" style={styles.content}>
        <Icon name={ICONS_BY_TONE[tone]} color={color} />
        <View style={styles.text}>
          {title ? <Text style={[textStyles.bodyStrong, { color }]}>{title}</Text> : null}
          {message ? <Text style={[textStyles.secondary, { color }]}>{message}</Text> : null}
        </View>
      </View>
      {action && <Button variant="secondary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md, padding: spacing.md, borderRadius: radii.control, borderWidth: 1 },
  content: { flexDirection: "row", gap: spacing.sm },
  text: { flex: 1, gap: 2, justifyContent: "center" },
});
