import { StyleSheet } from "react-native";

import { colors, radii, spacing, textStyles, tones, TOUCH_TARGET } from "@/designTokens";

/** The frame and text that text, search and picker fields share. */
export const inputStyles = StyleSheet.create({
  frame: {
    minHeight: TOUCH_TARGET + 2,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: "solid",
    outlineWidth: 1,
  },
  invalid: { borderColor: tones.danger.text, outlineColor: tones.danger.text },
  inactive: { backgroundColor: colors.inset },
  // The frame draws the focus outline.
  text: {
    ...textStyles.body,
    flex: 1,
    minWidth: 0,
    padding: spacing.md,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
