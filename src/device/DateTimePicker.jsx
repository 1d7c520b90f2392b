import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

// The native pickers exchange instants. In UTC, an instant's ISO text is the picked date and time.
function getNativeProps({ mode, value, onChange }) {
  const isDate = mode === "date";
  return {
    mode,
    timeZoneName: "UTC",
    value: new Date(isDate ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`),
    onValueChange(_event, instant) {
      const isoText = instant.toISOString();
      onChange(isDate ? isoText.slice(0, 10) : isoText.slice(11, 16));
    },
  };
}

function AndroidDialog(props) {
  // The library's own component resets the open dialog whenever a callback's identity changes.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getNativeProps(props),
      is24Hour: true,
      onDismiss: props.onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(props.mode);
    };
  }, [props.mode]);
  return null;
}

/**
 * Picks a `value` without a zone: "YYYY-MM-DD" for `mode` "date", "HH:mm" for "time".
 * On Android it is a dialog that calls `onChange` or `onDismiss` once. On iOS it is an inline
 * control that calls `onChange` on every change.
 */
export default function DateTimePicker(props) {
  if (Platform.OS === "android") return <AndroidDialog {...props} />;
  return (
    <NativeDateTimePicker
      {...getNativeProps(props)}
      display={props.mode === "date" ? "inline" : "spinner"}
      // iOS takes the 24-hour clock from the locale.
      locale={props.mode === "time" ? "en-GB" : undefined}
      themeVariant="light"
    />
  );
}
