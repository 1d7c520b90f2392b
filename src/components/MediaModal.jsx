import { StatusBar } from "expo-status-bar";
import { Modal, StyleSheet, Text, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import IconButton from "@/components/IconButton";
import { colors, spacing, textStyles } from "@/designTokens";

/** The dark full-screen frame of the photo and video viewers. */
export default function MediaModal({ title, caption, onClose, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView
        style={[styles.modal, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <View style={styles.header}>
          <View style={styles.text}>
            <Text role="heading" style={styles.title}>
              {title}
            </Text>
            {caption ? <Text style={styles.caption}>{caption}</Text> : null}
          </View>
          <IconButton icon="close" label="Close" color={colors.onPrimary} onPress={onClose} />
        </View>
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { flex: 1, backgroundColor: colors.primary },
  header: {
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  text: { flex: 1, gap: 2 },
  title: { ...textStyles.bodyStrong, color: colors.onPrimary },
  caption: { ...textStyles.caption, color: colors.onPrimaryMuted },
});
