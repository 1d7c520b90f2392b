import { colors, radii, spacing } from "@/designTokens";

const INPUT_STYLE = {
  padding: spacing.lg,
  border: `1px solid ${colors.inputBorder}`,
  borderRadius: radii.control,
  font: "700 22px system-ui",
};

export default function BrowserDateTimePicker({ mode, value, onChange }) {
  return (
    <input
      type={mode}
      aria-label={`Pick a ${mode}`}
      defaultValue={value}
      // The value is empty while the input is incomplete.
      onChange={({ target }) => target.value && onChange(target.value)}
      style={INPUT_STYLE}
    />
  );
}
