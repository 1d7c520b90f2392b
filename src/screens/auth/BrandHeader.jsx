import { Image } from "expo-image";
import { StyleSheet, Text, View } from "react-native";

import { colors, spacing, textStyles } from "@/designTokens";

export default function BrandHeader() {
  return (
    <View style={styles.header}>
      <Image source={require("../../../assets/logo.png")} style={styles.logo} />
      <Text maxFontSizeMultiplier={1.4} style={styles.name}>
        Docktally
      </Text>
      <Text style={styles.tagline}>Every right pallet, on the right truck.</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexGrow: 2,
    justifyContent: "flex-end",
    gap: spacing.xs,
    padding: spacing.xxl,
    paddingBottom: spacing.xxxl,
  },
  logo: { width: 64, height: 64, marginBottom: spacing.md },
  name: { ...textStyles.display, fontSize: 36, letterSpacing: -1, color: colors.onPrimary },
  tagline: { ...textStyles.body, color: colors.onPrimaryMuted },
});
