import { StyleSheet } from "react-native";

import IconButton from "@/components/IconButton";
import { colors } from "@/designTokens";

const BUTTON_SIZE = 56;

/** Switches the camera's torch. It is drawn for a dark background. */
export default function TorchButton({ isOn, onChange }) {
  return (
    <IconButton
      icon={isOn ? "flashlight" : "flashlight-outline"}
      label={isOn ? "Turn torch off" : "Turn torch on"}
      color={isOn ? colors.primary : colors.onPrimary}
      onPress={() => onChange(!isOn)}
      style={[styles.button, isOn && styles.on]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: BUTTON_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  on: { borderColor: colors.onPrimary, backgroundColor: colors.onPrimary },
});
