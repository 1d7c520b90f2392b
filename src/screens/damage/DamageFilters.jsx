import { useState } from "react";
import { StyleSheet, View } from "react-native";

import Chip from "@/components/Chip";
import ChipRow from "@/components/ChipRow";
import PickerSheet from "@/components/PickerSheet";
import SegmentedTabs from "@/components/SegmentedTabs";
import { spacing } from "@/designTokens";
import { getStatusLabel } from "@/domain/statuses";
import { useDamageTypes } from "@/hooks/useDamageTypes";
import { useSession } from "@/hooks/useSession";

const STATUSES = ["submitted", "acknowledged", "resolved", "queued"];

/** Edits `filters`, which holds `createdBy`, `typeId` and `status`. */
export default function DamageFilters({ filters, onChange }) {
  const { user } = useSession();
  const damageTypes = useDamageTypes().data ?? [];
  const [isTypePickerOpen, setIsTypePickerOpen] = useState(false);
  const selectedType = damageTypes.find(({ id }) => id === filters.typeId);
  const updateFilters = (changes) => onChange({ ...filters, ...changes });

  return (
    <>
      <View style={styles.scope}>
        <SegmentedTabs
          options={[
            { value: "site", label: "Site" },
            { value: "mine", label: "Mine" },
          ]}
          value={filters.createdBy ? "mine" : "site"}
          onChange={(scope) => updateFilters({ createdBy: scope === "mine" ? user.id : undefined })}
        />
      </View>
      <ChipRow>
        <Chip
          icon="funnel-outline"
          label={selectedType?.label ?? "Type"}
          accessibilityLabel={`Type: ${selectedType?.label ?? "all"}`}
          isSelected={Boolean(selectedType)}
          onPress={() => setIsTypePickerOpen(true)}
        />
        {STATUSES.map((status) => (
          <Chip
            key={status}
            label={getStatusLabel(status)}
            isSelected={filters.status === status}
            onPress={() =>
              updateFilters({ status: filters.status === status ? undefined : status })
            }
          />
        ))}
      </ChipRow>
      <PickerSheet
        isVisible={isTypePickerOpen}
        title="Filter by type"
        options={[
          { value: undefined, label: "All types" },
          ...damageTypes.map(({ id, label, active }) => ({
            value: id,
            label,
            detail: active ? undefined : "Retired",
          })),
        ]}
        value={filters.typeId}
        onSelect={(typeId) => updateFilters({ typeId })}
        onClose={() => setIsTypePickerOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  scope: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
