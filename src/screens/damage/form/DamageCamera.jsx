import { useRef, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import Button from "@/components/Button";
import CameraPermissionNotice from "@/components/CameraPermissionNotice";
import FocusedCamera from "@/components/FocusedCamera";
import MediaModal from "@/components/MediaModal";
import Notice from "@/components/Notice";
import TorchButton from "@/components/TorchButton";
import { colors, PRESSED_OPACITY, radii, spacing } from "@/designTokens";
import { MAX_PHOTO_COUNT } from "@/domain/damageReports";
import { useCameraPermission } from "@/hooks/useCameraPermission";
import { usePendingAction } from "@/hooks/usePendingAction";
import DamagePhoto from "@/screens/damage/DamagePhoto";

/** Takes photos one after another, and passes each file's URI to `onCapture`. */
export default function DamageCamera({ photos, onCapture, onClose }) {
  const permission = useCameraPermission();
  const cameraRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  const [isCapturing, takePhoto] = usePendingAction(async () => {
    setHasFailed(false);
    try {
      const { uri } = await cameraRef.current.takePictureAsync();
      onCapture(uri);
    } catch {
      setHasFailed(true);
    }
  });
  const isShutterDisabled = !isReady || isCapturing;

  return (
    <MediaModal
      title="Photograph the damage"
      caption={`${photos.length} of ${MAX_PHOTO_COUNT} photos`}
      onClose={onClose}
    >
      {permission.status === "granted" ? (
        <>
          <FocusedCamera
            ref={cameraRef}
            enableTorch={isTorchOn}
            // Without this, iOS stores a photo taken in landscape on its side.
            responsiveOrientationWhenOrientationLocked
            onCameraReady={() => setIsReady(true)}
            style={styles.preview}
          >
            <View style={styles.overlay}>
              {hasFailed && <Notice message="The photo couldn't be taken. Try again." />}
              <View style={styles.thumbnails}>
                {photos.map(({ id, uri }) => (
                  <DamagePhoto key={id} uri={uri} style={styles.thumbnail} />
                ))}
              </View>
            </View>
          </FocusedCamera>
          <View style={styles.controls}>
            <View style={styles.sideControl}>
              <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />
            </View>
            <Pressable
              role="button"
              aria-label="Take photo"
              disabled={isShutterDisabled}
              onPress={takePhoto}
              style={({ pressed }) => [
                styles.shutter,
                (pressed || isShutterDisabled) && styles.dimmed,
              ]}
            >
              <View style={styles.shutterCenter} />
            </Pressable>
            <Button label="Done" variant="secondary" onPress={onClose} style={styles.sideControl} />
          </View>
        </>
      ) : (
        <CameraPermissionNotice
          permission={permission}
          explanation="Docktally needs the camera to photograph the damage. Every report has at least one photo."
        />
      )}
    </MediaModal>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
  overlay: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.md,
    left: spacing.lg,
    gap: spacing.sm,
  },
  thumbnails: { flexDirection: "row", gap: spacing.sm },
  thumbnail: {
    width: 56,
    height: 56,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.onPrimary,
  },
  controls: { flexDirection: "row", alignItems: "center", gap: spacing.xxl, padding: spacing.xl },
  sideControl: { flex: 1 },
  shutter: {
    width: 80,
    height: 80,
    padding: spacing.xs,
    borderRadius: 40,
    borderWidth: 4,
    borderColor: colors.onPrimary,
  },
  shutterCenter: { flex: 1, borderRadius: 32, backgroundColor: colors.onPrimary },
  dimmed: { opacity: PRESSED_OPACITY },
});
