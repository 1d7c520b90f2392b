import { useIsFocused } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import CameraPermissionNotice from "@/components/CameraPermissionNotice";
import Screen from "@/components/Screen";
import { spacing } from "@/designTokens";
import { useCameraPermission } from "@/hooks/useCameraPermission";
import { useScanSession } from "@/hooks/useScanSession";
import CodeEntry from "@/screens/scan/CodeEntry";
import MarkerScanner from "@/screens/scan/MarkerScanner";
import ScanFailureNotice from "@/screens/scan/ScanFailureNotice";

export default function ScanScreen() {
  const isFocused = useIsFocused();
  const permission = useCameraPermission();
  const { failure, isSearching, submitCameraCode, submitTypedCode } = useScanSession();

  return (
    <Screen title="Scan">
      <View style={styles.entry}>
        {/* The key clears the typed code when the user leaves the screen. */}
        <CodeEntry
          key={isFocused}
          isActive={isFocused}
          isSearching={isSearching}
          onSubmit={submitTypedCode}
        />
        {failure && <ScanFailureNotice failure={failure} />}
      </View>
      {permission.status === "granted" ? (
        <MarkerScanner onScan={submitCameraCode} />
      ) : (
        <CameraPermissionNotice
          permission={permission}
          explanation="Docktally needs the camera to read pallet markers. You can also type a code above, or use a handheld scanner."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
