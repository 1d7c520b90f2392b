import { RefreshControl, ScrollView, StyleSheet } from "react-native";

import { spacing } from "@/designTokens";
import { useBottomInset } from "@/hooks/useBottomInset";
import { usePendingAction } from "@/hooks/usePendingAction";

export default function ScrollContent({ onRefresh, ...scrollViewProps }) {
  const bottomInset = useBottomInset();
  const [isRefreshing, refreshContent] = usePendingAction(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + bottomInset }]}
      refreshControl={
        onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={refreshContent} />
      }
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
});
