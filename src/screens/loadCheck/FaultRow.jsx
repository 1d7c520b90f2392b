import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import Button from "@/components/Button";
import { colors, spacing } from "@/designTokens";
import { isDismissible } from "@/domain/loadCheck";
import { getPalletName } from "@/domain/loadCheckText";
import { useSession } from "@/hooks/useSession";
import FaultSummary from "@/screens/loadCheck/FaultSummary";

export default function FaultRow({ fault, shipment }) {
  const navigation = useNavigation();
  const { canSupervise } = useSession();
  const { id: shipmentId, siteId } = shipment;
  const openAsset = () =>
    navigation.navigate("AssetDetail", {
      assetId: fault.assetId,
      tab: fault.type === "damaged" ? "damage" : "timeline",
    });

  return (
    <View style={styles.row}>
      <FaultSummary
        fault={fault}
        shipmentId={shipmentId}
        siteId={siteId}
        onPress={fault.assetId ? openAsset : undefined}
      />
      {canSupervise && isDismissible(fault) && (
        <Button
          label="Dismiss with a note"
          accessibilityLabel={`Dismiss with a note: ${getPalletName(fault)}`}
          variant="text"
          style={styles.dismissButton}
          onPress={() => navigation.navigate("DismissDiscrepancy", { fault, shipmentId, siteId })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.lg, borderTopWidth: 1, borderTopColor: colors.border },
  // The margins cancel the button's padding, so that its label lines up with the text above.
  dismissButton: { alignSelf: "flex-start", marginLeft: -spacing.md, marginBottom: -spacing.md },
});
