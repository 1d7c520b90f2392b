import { ActivityIndicator, StyleSheet, Text, View } from "react-native";

import Button from "@/components/Button";
import Card from "@/components/Card";
import ProgressBar from "@/components/ProgressBar";
import { colors, spacing, textStyles } from "@/designTokens";
import { formatDownloadProgress } from "@/domain/documents";
import { useDevice } from "@/hooks/useDependencies";

export default function DownloadProgress({ documentType, progress, onCancel }) {
  const { KeepAwake } = useDevice();
  return (
    <>
      {/* A locked phone suspends the download. */}
      <KeepAwake />
      <Card>
        <View style={styles.row}>
          <ActivityIndicator aria-hidden color={colors.text} />
          <View style={styles.text}>
            <Text style={textStyles.bodyStrong}>{documentType.label}</Text>
            <Text style={textStyles.caption}>{formatDownloadProgress(progress)}</Text>
          </View>
        </View>
        <ProgressBar label="Download" value={progress.bytesWritten} total={progress.totalBytes} />
      </Card>
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
