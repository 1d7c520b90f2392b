import { useState } from "react";

import Chip from "@/components/Chip";
import { useSiteTime } from "@/hooks/useSiteTime";
import { formatDateRange } from "@/lib/dateRanges";
import DateRangeSheet from "@/screens/shipments/DateRangeSheet";

/** Calls `onChange` with {dateFrom, dateTo}. */
export default function DateFilterChip({ dateFrom, dateTo, onChange }) {
  const { timeZone } = useSiteTime();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rangeText = dateFrom ? formatDateRange({ dateFrom, dateTo }, timeZone) : null;

  function applyRange(range) {
    setIsSheetOpen(false);
    onChange({ dateFrom: range.dateFrom, dateTo: range.dateTo });
  }

  return (
    <>
      <Chip
        icon="calendar-outline"
        label={rangeText ?? "Date"}
        accessibilityLabel={rangeText ? `Date: ${rangeText}` : "Date"}
        isSelected={rangeText !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DateRangeSheet
          initialRange={{ dateFrom, dateTo }}
          onApply={applyRange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
