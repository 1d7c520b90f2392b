import { useIsFocused } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import Notice from "@/components/Notice";
import { spacing } from "@/designTokens";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useScanSession } from "@/hooks/useScanSession";
import HandheldScannerInput from "@/screens/scan/HandheldScannerInput";
import ScanFailureNotice from "@/screens/scan/ScanFailureNotice";

/** Lets a handheld scanner open the next pallet from Asset detail. */
export default function NextPalletScanner() {
  const isFocused = useIsFocused();
  const { failure, isSearching, submitTypedCode, dismissFailure } = useScanSession();
  // A quick lookup shows nothing, so that the screen does not jump on every scan.
  const isSearchSlow = useDebouncedValue(isSearching) && isSearching;

  return (
    <View style={(failure || isSearchSlow) && styles.notice}>
      {isFocused && <HandheldScannerInput onScan={submitTypedCode} />}
      {isSearchSlow && <Notice tone="neutral" title="Looking up the next pallet…" />}
      {failure && (
        <ScanFailureNotice
          failure={failure}
          action={{ label: "Dismiss", onPress: dismissFailure }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
