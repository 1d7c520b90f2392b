import { StyleSheet, Text } from "react-native";

import Tag from "@/components/Tag";
import { colors, textStyles } from "@/designTokens";
import { formatLoadedCount, isShortLoaded } from "@/domain/loadProgress";

/** Shows "x of y loaded", as a warning once the shipment is short. */
export default function LoadedCount({ shipment }) {
  const label = formatLoadedCount(shipment);
  if (isShortLoaded(shipment)) return <Tag label={label} tone="warning" icon="warning" />;
  return <Text style={styles.count}>{label}</Text>;
}

const styles = StyleSheet.create({
  count: { ...textStyles.secondary, fontWeight: "600", color: colors.text },
});
