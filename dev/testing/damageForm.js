import { screen } from "@testing-library/react-native";

import { pressButton } from "./queries";

export async function pressRadio(app, name) {
  await app.user.press(await screen.findByRole("radio", { name }));
}

export async function takePhotos(app, photoCount) {
  await pressButton(app, "Add photo");
  for (let index = 0; index < photoCount; index += 1) await pressButton(app, "Take photo");
}

/** Completes a damage form that has its pallet. */
export async function fillDamageForm(app, { photoCount = 1, typeLabel = "Torn wrap" } = {}) {
  await takePhotos(app, photoCount);
  await pressButton(app, "Done");
  await pressButton(app, "Damage type");
  await pressRadio(app, typeLabel);
  await pressRadio(app, "Major");
}
