import { ActivityIndicator, StyleSheet } from "react-native";

import { colors, spacing } from "@/designTokens";

export default function LoadingIndicator() {
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={colors.text}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: spacing.xxl },
});
