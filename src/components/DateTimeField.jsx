import { useState } from "react";
import { Keyboard, Platform, StyleSheet, View } from "react-native";

import BottomSheet from "@/components/BottomSheet";
import Button from "@/components/Button";
import PickerButton from "@/components/PickerButton";
import { useDevice } from "@/hooks/useDependencies";
import { useSiteTime } from "@/hooks/useSiteTime";
import { formatCalendarDate, toSiteWallClock } from "@/lib/siteTime";

const MODES = {
  date: { valueFormat: "YYYY-MM-DD", icon: "calendar-outline" },
  time: { valueFormat: "HH:mm", icon: "time-outline" },
};

/** Edits a date or a time at the site. Without a `value`, the picker opens at the site's present. */
export default function DateTimeField({ label, mode, value, onChange, ...buttonProps }) {
  const { DateTimePicker } = useDevice();
  const { timeZone } = useSiteTime();
  // Null while the picker is closed.
  const [draftValue, setDraftValue] = useState(null);
  const { valueFormat, icon } = MODES[mode];

  function openPicker() {
    Keyboard.dismiss();
    setDraftValue(value || toSiteWallClock(Date.now(), timeZone).format(valueFormat));
  }

  function closePicker() {
    setDraftValue(null);
  }

  function confirmValue(pickedValue) {
    closePicker();
    onChange(pickedValue);
  }

  function renderPicker() {
    if (Platform.OS === "android") {
      return (
        <DateTimePicker
          mode={mode}
          value={draftValue}
          onChange={confirmValue}
          onDismiss={closePicker}
        />
      );
    }
    return (
      <BottomSheet isVisible title={label} onClose={closePicker}>
        <View style={styles.picker}>
          <DateTimePicker mode={mode} value={draftValue} onChange={setDraftValue} />
        </View>
        <Button label="Done" onPress={() => confirmValue(draftValue)} />
      </BottomSheet>
    );
  }

  const valueText = value && mode === "date" ? formatCalendarDate(value, timeZone) : value;
  return (
    <>
      <PickerButton
        label={label}
        icon={icon}
        valueText={valueText}
        onPress={openPicker}
        {...buttonProps}
      />
      {draftValue !== null && renderPicker()}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: "center" },
});
