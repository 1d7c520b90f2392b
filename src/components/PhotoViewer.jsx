import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, Text, View } from "react-native";

import AuthenticatedImage from "@/components/AuthenticatedImage";
import IconButton from "@/components/IconButton";
import MediaModal from "@/components/MediaModal";
import ZoomableView from "@/components/ZoomableView";
import { colors, spacing, textStyles } from "@/designTokens";

/** Shows `photos` full screen. Each has a `label`, a `caption`, and an API `path` or a local `uri`. */
export default function PhotoViewer({ photos, initialIndex = 0, onClose }) {
  const [index, setIndex] = useState(initialIndex);
  const { path, uri, label, caption } = photos[index];

  return (
    <MediaModal title={label} caption={caption} onClose={onClose}>
      <ZoomableView key={index}>
        {uri ? (
          <Image
            source={{ uri }}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            cachePolicy="none"
            style={styles.photo}
          />
        ) : (
          <AuthenticatedImage
            path={path}
            label={label}
            contentFit="contain"
            isFullScreen
            style={styles.photo}
          />
        )}
      </ZoomableView>
      {photos.length > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon="chevron-back"
            label="Previous photo"
            color={colors.onPrimary}
            isDisabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <Text style={styles.position}>{`${index + 1} of ${photos.length}`}</Text>
          <IconButton
            icon="chevron-forward"
            label="Next photo"
            color={colors.onPrimary}
            isDisabled={index === photos.length - 1}
            onPress={() => setIndex(index + 1)}
          />
        </View>
      )}
    </MediaModal>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
  pager: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    padding: spacing.lg,
  },
  position: { ...textStyles.bodyStrong, color: colors.onPrimary },
});
