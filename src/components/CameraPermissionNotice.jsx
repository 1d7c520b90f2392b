import { StyleSheet, View } from "react-native";

import Button from "@/components/Button";
import ScrollContent from "@/components/ScrollContent";
import StateMessage from "@/components/StateMessage";
import { colors, spacing } from "@/designTokens";

/** Explains why the camera is needed. `permission` is the result of useCameraPermission. */
export default function CameraPermissionNotice({ permission, explanation }) {
  const { status, canAskAgain, requestPermission, openSettings } = permission;
  if (status === "checking") return null;

  return (
    <ScrollContent style={styles.notice}>
      <StateMessage icon="camera-outline" title="Camera access is off" message={explanation} />
      <View style={styles.actions}>
        {canAskAgain && <Button label="Allow camera" onPress={requestPermission} />}
        <Button
          label="Open settings"
          icon="settings-outline"
          variant={canAskAgain ? "secondary" : "primary"}
          onPress={openSettings}
        />
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  notice: { backgroundColor: colors.background },
  actions: { gap: spacing.sm },
});
