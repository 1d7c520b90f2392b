import { StyleSheet, Text, View } from "react-native";

import { colors, radii } from "@/designTokens";
import { getInitials } from "@/domain/users";

export default function Avatar({ displayName, isMuted = false }) {
  return (
    <View aria-hidden style={[styles.avatar, isMuted && styles.mutedAvatar]}>
      <Text allowFontScaling={false} style={[styles.initials, isMuted && styles.mutedInitials]}>
        {getInitials(displayName)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 48,
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
    backgroundColor: colors.primary,
  },
  mutedAvatar: { backgroundColor: colors.inset },
  initials: { fontSize: 17, fontWeight: "800", color: colors.onPrimary },
  mutedInitials: { color: colors.textSecondary },
});
