import { Image } from "expo-image";
import { ActivityIndicator, StyleSheet, Text, View } from "react-native";

import Button from "@/components/Button";
import Icon from "@/components/Icon";
import { colors, spacing, textStyles } from "@/designTokens";
import { useCachedImage } from "@/hooks/useCachedImage";

/** Shows the image at the API's `path` from the media cache, or why it cannot. */
export default function AuthenticatedImage({
  path,
  label,
  contentFit = "cover",
  isFullScreen = false,
  style,
}) {
  const { uri, hasFailed, isOffline, retryLoad, discardFile } = useCachedImage(path);

  if (uri) {
    return (
      <Image
        source={{ uri }}
        accessible={Boolean(label)}
        accessibilityLabel={label}
        contentFit={contentFit}
        // The media cache holds the only copy, so that sign-out removes it.
        cachePolicy="none"
        onError={discardFile}
        style={style}
      />
    );
  }

  const color = isFullScreen ? colors.onPrimaryMuted : colors.textMuted;
  return (
    <View style={[styles.placeholder, !isFullScreen && styles.filled, style]}>
      {hasFailed ? (
        <>
          <Icon name={isOffline ? "cloud-offline-outline" : "image-outline"} color={color} />
          <Text maxFontSizeMultiplier={isFullScreen ? 0 : 1} style={[styles.message, { color }]}>
            {isOffline ? "Unavailable offline" : "Image unavailable"}
          </Text>
          {isFullScreen && !isOffline && (
            <Button label="Try again" variant="secondary" onPress={retryLoad} />
          )}
        </>
      ) : (
        <ActivityIndicator color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    overflow: "hidden",
  },
  filled: { backgroundColor: colors.inset },
  message: { ...textStyles.caption, fontSize: 12, textAlign: "center" },
});
