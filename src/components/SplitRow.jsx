import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/designTokens";

/** Puts its children at opposite ends of a line, and wraps them when large text does not fit. */
export default function SplitRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (child ? <View style={styles.cell}>{child}</View> : null))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  cell: { maxWidth: "100%" },
});
