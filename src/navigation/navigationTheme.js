import { DefaultTheme } from "@react-navigation/native";

import { colors, tones } from "@/designTokens";

export const navigationTheme = {
  ...DefaultTheme,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
    notification: tones.danger.text,
  },
};
