import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import Chip from "@/components/Chip";
import ChipRow from "@/components/ChipRow";
import TextField from "@/components/TextField";
import { spacing } from "@/designTokens";
import { useFeedStatuses } from "@/hooks/useFeedStatuses";

const MAX_DOCK_LENGTH = 50;
const DOCK_RULES = { validate: (dock) => dock.trim() !== "" || "Enter the dock" };

/** A dock name, with the docks that have a camera as shortcuts. */
export default function DockField({ control, siteId }) {
  const { field, fieldState } = useController({ control, name: "dock", rules: DOCK_RULES });
  const { data: feeds = [] } = useFeedStatuses(siteId);
  const cameraDocks = feeds.map(({ dock }) => dock).filter(Boolean);
  const normalizedValue = field.value.trim().toLowerCase();
  const selectedDock = cameraDocks.find((dock) => dock.toLowerCase() === normalizedValue);
  const isDockWithoutCamera = normalizedValue !== "" && cameraDocks.length > 0 && !selectedDock;

  return (
    <View style={styles.field}>
      <TextField
        label="Dock"
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
        hint={isDockWithoutCamera ? "No camera reports from a dock with this name." : undefined}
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
              isSelected={dock === selectedDock}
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
