import { useState } from "react";
import { Keyboard, Pressable, StyleSheet, Text, View } from "react-native";

import FocusedCamera from "@/components/FocusedCamera";
import TorchButton from "@/components/TorchButton";
import { colors, radii, spacing, textStyles } from "@/designTokens";
import AimingFrame from "@/screens/scan/AimingFrame";

const SCANNER_SETTINGS = { barcodeTypes: ["qr", "datamatrix", "code128"] };

export default function MarkerScanner({ onScan }) {
  const [isTorchOn, setIsTorchOn] = useState(false);

  function handleBarcodeScanned({ raw, data }) {
    // On Android, `data` is a display value that can omit part of the text.
    const code = raw ?? data;
    if (code?.trim()) onScan(code);
  }

  return (
    <FocusedCamera
      style={styles.camera}
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={handleBarcodeScanned}
    >
      <Pressable
        accessible={false}
        focusable={false}
        onPress={Keyboard.dismiss}
        style={styles.viewfinder}
      >
        <AimingFrame />
      </Pressable>
      <View style={styles.footer}>
        <View style={styles.instructions}>
          <Text maxFontSizeMultiplier={1.4} style={styles.title}>
            Aim at the pallet label
          </Text>
          <Text maxFontSizeMultiplier={1.4} style={styles.detail}>
            QR, Data Matrix or barcode
          </Text>
        </View>
        <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />
      </View>
    </FocusedCamera>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1, margin: spacing.lg, marginTop: spacing.md, borderRadius: radii.card },
  viewfinder: { flex: 1, overflow: "hidden" },
  footer: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.primary,
  },
  instructions: { flex: 1, gap: 2 },
  title: { ...textStyles.bodyStrong, color: colors.onPrimary },
  detail: { ...textStyles.caption, color: colors.onPrimaryMuted },
});
