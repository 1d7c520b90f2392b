import { Pressable, StyleSheet } from "react-native";

import Icon from "@/components/Icon";
import { PRESSED_OPACITY, TOUCH_TARGET } from "@/designTokens";

export default function IconButton({ icon, label, onPress, color, isDisabled = false, style }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={24} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: 0.3 },
});
