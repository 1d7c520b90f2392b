import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

export async function pressButton(app, name) {
  await app.user.press(await screen.findByRole("button", { name }));
}

/** Presses a tab of the bottom bar, whose role differs by platform. */
export async function pressTab(app, name) {
  const tab =
    Platform.OS === "ios"
      ? await screen.findByRole("button", { name: new RegExp(`^${name}, tab`) })
      : await screen.findByRole("tab", { name: new RegExp(name) });
  await app.user.press(tab);
}

export async function submitSignIn(app, { email, password }) {
  await app.user.paste(await screen.findByLabelText("E-mail"), email);
  await app.user.paste(screen.getByLabelText("Password"), password);
  await pressButton(app, "Sign in");
}

export async function confirmSignOut(app) {
  await app.navigate("Home", { screen: "Profile" });
  await pressButton(app, "Sign out");
  await pressButton(app, "Yes, sign out");
  await screen.findByLabelText("E-mail");
}

export function listRequests({ fakeApi }, path) {
  return fakeApi.requests.filter((request) => request.path === path);
}
