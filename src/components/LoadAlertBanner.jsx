import { useIsFocused, useNavigation } from "@react-navigation/native";
import { Pressable, StyleSheet, Text, View } from "react-native";

import Icon from "@/components/Icon";
import IconButton from "@/components/IconButton";
import { colors, PRESSED_OPACITY, spacing, textStyles, tones } from "@/designTokens";
import { describeAlert } from "@/domain/loadCheckText";
import { joinDetails } from "@/domain/text";
import { useLoadAlerts } from "@/hooks/useLoadAlerts";

/** Shows the site's newest wrong-truck or unknown-marker load, and opens its shipment. */
export default function LoadAlertBanner() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { alerts, hideShipmentAlerts, hideAllAlerts } = useLoadAlerts();
  if (!isFocused || alerts.length === 0) return null;

  const [newestAlert, ...olderAlerts] = alerts;
  const { title, message } = describeAlert(newestAlert);

  function openShipment() {
    const { shipmentId, discrepancyId } = newestAlert;
    hideShipmentAlerts(shipmentId);
    navigation.navigate("ShipmentDetail", { shipmentId, alertId: discrepancyId });
  }

  return (
    <View style={styles.banner}>
      <Pressable
        role="button"
        accessibilityHint="Opens the shipment"
        onPress={openShipment}
        style={({ pressed }) => [styles.content, pressed && styles.pressed]}
      >
        <Icon name="warning" size={26} color={colors.onPrimary} />
        <View style={styles.text}>
          <Text numberOfLines={2} style={styles.title}>
            {joinDetails(title, olderAlerts.length > 0 && `${olderAlerts.length} more`)}
          </Text>
          <Text numberOfLines={2} style={styles.message}>
            {message}
          </Text>
        </View>
      </Pressable>
      <IconButton
        icon="close"
        label="Hide alerts"
        color={colors.onPrimary}
        onPress={hideAllAlerts}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: spacing.xs,
    backgroundColor: tones.danger.text,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  pressed: { opacity: PRESSED_OPACITY },
  text: { flex: 1, gap: 2 },
  title: { ...textStyles.bodyStrong, color: colors.onPrimary },
  message: { ...textStyles.secondary, color: colors.onPrimary },
});
