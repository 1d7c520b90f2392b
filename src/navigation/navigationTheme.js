import { DefaultTheme } from "@react-navigation/native";

import { colors, tones } from "@/designTokens";

export const navigationTheme = {
  ...DefaultTheme,
  fonts: {
    regular: { fontFamily: "System", fontWeight: "400" },
    medium: { fontFamily: "System", fontWeight: "600" },
    bold: { fontFamily: "System", fontWeight: "700" },
    heavy: { fontFamily: "System", fontWeight: "800" },
  },
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
    notification: tones.danger.text,
  },
};
