import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { pressButton } from "./queries";

/** Sets the DateTimeField `label` to `value`: "YYYY-MM-DD" or "HH:mm". */
export async function pickDateTime(app, label, value) {
  await pressButton(app, label);
  await fireEvent.changeText(screen.getByTestId("date-time-picker"), value);
  if (Platform.OS === "ios") await pressButton(app, "Done");
}
