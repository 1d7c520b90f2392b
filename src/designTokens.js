export const colors = {
  background: "#F8F9FA",
  surface: "#FFFFFF",
  inset: "#F1F3F5",
  border: "#E5E7EB",
  inputBorder: "#848C99",
  text: "#0A0A0A",
  textSecondary: "#4B5563",
  textMuted: "#626B78",
  primary: "#0A0A0A",
  onPrimary: "#FFFFFF",
  onPrimaryMuted: "#C4C9D1",
  accent: "#0033A0",
  scrim: "rgba(10, 10, 10, 0.6)",
};

export const tones = {
  neutral: { text: "#4B5563", fill: "#F3F4F6" },
  info: { text: "#1D4ED8", fill: "#EFF6FF" },
  success: { text: "#047857", fill: "#ECFDF5" },
  warning: { text: "#B45309", fill: "#FFFBEB" },
  danger: { text: "#B91C1C", fill: "#FEF2F2" },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radii = { tag: 4, control: 8, card: 12, sheet: 24 };

export const TOUCH_TARGET = 48;
export const PRESSED_OPACITY = 0.7;

export const textStyles = {
  display: { fontSize: 28, fontWeight: "900", letterSpacing: -0.6, color: colors.text },
  title: { fontSize: 22, fontWeight: "800", letterSpacing: -0.4, color: colors.text },
  heading: { fontSize: 18, fontWeight: "800", letterSpacing: -0.2, color: colors.text },
  body: { fontSize: 16, color: colors.text },
  bodyStrong: { fontSize: 16, fontWeight: "700", color: colors.text },
  secondary: { fontSize: 15, color: colors.textSecondary },
  caption: { fontSize: 13, color: colors.textMuted },
  overline: {
    fontSize: 12,
    fontWeight: "700",
    letterSpacing: 1.4,
    textTransform: "uppercase",
    color: colors.textMuted,
  },
};
