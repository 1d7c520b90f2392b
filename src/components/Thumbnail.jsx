import { Pressable, StyleSheet } from "react-native";

import AuthenticatedImage from "@/components/AuthenticatedImage";
import { colors, PRESSED_OPACITY, radii } from "@/designTokens";

/** A small image that opens a larger view. `children` are drawn over it. */
export default function Thumbnail({ path, label, onPress, style, children }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.frame,
        style ?? styles.defaultSize,
        pressed && styles.pressed,
      ]}
    >
      {path ? <AuthenticatedImage path={path} style={StyleSheet.absoluteFill} /> : null}
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", borderRadius: radii.control, backgroundColor: colors.inset },
  defaultSize: { width: 96, height: 72 },
  pressed: { opacity: PRESSED_OPACITY },
});
