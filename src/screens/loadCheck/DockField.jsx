import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import Chip from "@/components/Chip";
import ChipRow from "@/components/ChipRow";
import TextField from "@/components/TextField";
import { spacing } from "@/designTokens";
import { isSameDock } from "@/domain/loadCheck";
import { useFeedStatuses } from "@/hooks/useFeedStatuses";
import { useShipments } from "@/hooks/useShipments";

const MAX_DOCK_LENGTH = 50;
const DOCK_RULES = { validate: (dock) => dock.trim() !== "" || "Enter the dock" };

/** Returns what the supervisor should know before choosing `dock`. */
function getDockHint(dock, cameraDocks, otherShipmentsAtDocks) {
  if (dock.trim() === "") return undefined;
  const occupant = otherShipmentsAtDocks.find((shipment) => isSameDock(shipment.dock, dock));
  if (occupant)
    return `${occupant.number} is at this dock. It loses the dock unless it is the same truck.`;
  const hasNoCamera = cameraDocks.length > 0 && !cameraDocks.some((name) => isSameDock(name, dock));
  return hasNoCamera ? "No camera reports from a dock with this name." : undefined;
}

/** A dock name, with the docks that have a camera as shortcuts. */
export default function DockField({ control, shipment }) {
  const { field, fieldState } = useController({ control, name: "dock", rules: DOCK_RULES });
  const { data: feeds = [] } = useFeedStatuses(shipment.siteId);
  const { data: shipmentsAtDocks = [] } = useShipments({ siteId: shipment.siteId, atDock: true });
  const cameraDocks = feeds.map(({ dock }) => dock).filter(Boolean);
  const otherShipments = shipmentsAtDocks.filter(({ id }) => id !== shipment.id);

  return (
    <View style={styles.field}>
      <TextField
        label="Dock"
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
        hint={getDockHint(field.value, cameraDocks, otherShipments)}
        placeholder="Name on the door"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_DOCK_LENGTH}
        returnKeyType="done"
      />
      <View style={styles.chips}>
        <ChipRow>
          {cameraDocks.map((dock) => (
            <Chip
              key={dock}
              label={dock}
              icon="videocam-outline"
              isSelected={isSameDock(dock, field.value)}
              onPress={() => field.onChange(dock)}
            />
          ))}
        </ChipRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  chips: { marginHorizontal: -spacing.lg },
});
