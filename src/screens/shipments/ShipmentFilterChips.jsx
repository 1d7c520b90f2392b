import Chip from "@/components/Chip";
import ChipRow from "@/components/ChipRow";
import { getStatusLabel, SHIPMENT_STATUSES } from "@/domain/statuses";
import DateFilterChip from "@/screens/shipments/DateFilterChip";

/** Edits `filters`, which holds query parameters of GET /shipments. */
export default function ShipmentFilterChips({ filters, onChange }) {
  const updateFilters = (changes) => onChange({ ...filters, ...changes });
  return (
    <ChipRow>
      <Chip
        label="All"
        isSelected={!Object.values(filters).some(Boolean)}
        onPress={() => onChange({})}
      />
      <Chip
        label="At doors"
        isSelected={Boolean(filters.atDock)}
        onPress={() => updateFilters({ atDock: filters.atDock ? undefined : true })}
      />
      <DateFilterChip
        dateFrom={filters.dateFrom}
        dateTo={filters.dateTo}
        onChange={updateFilters}
      />
      {SHIPMENT_STATUSES.map((status) => (
        <Chip
          key={status}
          label={getStatusLabel(status)}
          isSelected={filters.status === status}
          onPress={() => updateFilters({ status: filters.status === status ? undefined : status })}
        />
      ))}
    </ChipRow>
  );
}
