import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import StateMessage from "@/components/StateMessage";
import { colors } from "@/designTokens";
import { useDevice } from "@/hooks/useDependencies";

/**
 * The back camera, mounted only while its screen is focused: on Android, unmounting one camera view
 * stops every other. `children` lie over the preview; other props go to expo-camera's CameraView.
 */
export default function FocusedCamera({ style, ...previewProps }) {
  const isFocused = useIsFocused();
  return (
    <View style={[styles.frame, style]}>{isFocused && <CameraPreview {...previewProps} />}</View>
  );
}

function CameraPreview({ enableTorch, onCameraReady, children, ...cameraProps }) {
  const { camera } = useDevice();
  const [hasMountFailed, setHasMountFailed] = useState(false);
  const [isReady, setIsReady] = useState(false);

  function handleCameraReady() {
    setIsReady(true);
    onCameraReady?.();
  }

  if (hasMountFailed) {
    return (
      <View style={styles.failure}>
        <StateMessage
          icon="camera-outline"
          title="The camera didn't start"
          message="Close any other app that is using it."
          action={{ label: "Try again", onPress: () => setHasMountFailed(false) }}
        />
      </View>
    );
  }
  return (
    <View style={styles.preview}>
      <camera.CameraView
        style={StyleSheet.absoluteFill}
        // iOS switches the torch off when the capture session starts.
        enableTorch={isReady && enableTorch}
        onCameraReady={handleCameraReady}
        onMountError={() => setHasMountFailed(true)}
        {...cameraProps}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
  preview: { flex: 1, backgroundColor: colors.primary },
  failure: { flex: 1, backgroundColor: colors.background },
});
