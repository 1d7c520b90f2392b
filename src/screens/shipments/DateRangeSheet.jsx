import { useState } from "react";
import { StyleSheet, View } from "react-native";

import BottomSheet from "@/components/BottomSheet";
import Button from "@/components/Button";
import Chip from "@/components/Chip";
import DateTimeField from "@/components/DateTimeField";
import { spacing } from "@/designTokens";
import { useSiteTime } from "@/hooks/useSiteTime";
import { listPresetRanges } from "@/lib/dateRanges";

export default function DateRangeSheet({ initialRange, onApply, onClose }) {
  const { timeZone } = useSiteTime();
  const [dateFrom, setDateFrom] = useState(initialRange.dateFrom);
  const [dateTo, setDateTo] = useState(initialRange.dateTo);
  const presets = [{ label: "Any date" }, ...listPresetRanges(timeZone)];

  // Each date sets the other one where necessary, so a range is never open or reversed.
  function changeDateFrom(date) {
    setDateFrom(date);
    if (!dateTo || dateTo < date) setDateTo(date);
  }

  function changeDateTo(date) {
    setDateTo(date);
    if (!dateFrom || dateFrom > date) setDateFrom(date);
  }

  return (
    <BottomSheet isVisible title="Shipping date" onClose={onClose}>
      <View style={styles.row}>
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={preset.dateFrom === dateFrom && preset.dateTo === dateTo}
            onPress={() => onApply(preset)}
          />
        ))}
      </View>
      <View style={styles.row}>
        <View style={styles.field}>
          <DateTimeField label="From" mode="date" value={dateFrom} onChange={changeDateFrom} />
        </View>
        <View style={styles.field}>
          <DateTimeField label="To" mode="date" value={dateTo} onChange={changeDateTo} />
        </View>
      </View>
      <Button label="Show shipments" onPress={() => onApply({ dateFrom, dateTo })} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  field: { flexGrow: 1, minWidth: "45%" },
});
