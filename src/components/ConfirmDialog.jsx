import { Modal, ScrollView, StyleSheet, Text, View } from "react-native";

import Button from "@/components/Button";
import Card from "@/components/Card";
import { colors, spacing, textStyles } from "@/designTokens";

export default function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
  onConfirm,
  onCancel,
}) {
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scrim}
        contentContainerStyle={styles.content}
      >
        <Card style={styles.dialog}>
          <Text role="heading" style={textStyles.title}>
            {title}
          </Text>
          <Text style={textStyles.secondary}>{message}</Text>
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? "danger" : "primary"}
              onPress={onConfirm}
            />
            <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
          </View>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: spacing.xxl },
  dialog: { width: "100%", maxWidth: 400, padding: spacing.xl },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
