import { mockAndroidDialogDateChange } from "@react-native-community/datetimepicker/jest";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import DateTimePicker from "./DateTimePicker";

// Android's native modules do not exist in Jest.
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker", () => ({
  dismiss: jest.fn(),
}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker", () => ({
  dismiss: jest.fn(),
}));
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker",
  () => ({}),
);
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker",
  () => ({}),
);

/** Renders the picker, and makes its native side report `instant`. */
async function pickInstant(element, instant) {
  if (Platform.OS === "android") {
    mockAndroidDialogDateChange(new Date(instant));
    await render(element);
  } else {
    await render(element);
    await fireEvent(screen.root, "change", { nativeEvent: { timestamp: Date.parse(instant) } });
  }
}

// In the test's time zone, this instant is 19:30 on the previous day.
it.each([
  ["date", "2027-01-01", "2027-01-15"],
  ["time", "06:14", "00:30"],
])("reports a picked %s whatever the phone's time zone", async (mode, value, expectedValue) => {
  const onChange = jest.fn();

  await pickInstant(
    <DateTimePicker mode={mode} value={value} onChange={onChange} />,
    "2027-01-15T00:30:00Z",
  );

  await waitFor(() => expect(onChange).toHaveBeenCalledWith(expectedValue));
});
