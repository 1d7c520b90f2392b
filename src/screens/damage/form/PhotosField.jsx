import { useEffect, useState } from "react";
import { useController, useFormContext } from "react-hook-form";
import { Keyboard, Pressable, StyleSheet, Text } from "react-native";
import { v4 as createUuid } from "uuid";

import Field from "@/components/Field";
import Icon from "@/components/Icon";
import { inputStyles } from "@/components/inputStyles";
import { spacing, textStyles } from "@/designTokens";
import { MAX_PHOTO_COUNT } from "@/domain/damageReports";
import { useDevice } from "@/hooks/useDependencies";
import DamageCamera from "@/screens/damage/form/DamageCamera";
import PhotoGrid from "@/screens/damage/PhotoGrid";

/** Returns a set whose files are deleted on unmount. By then the upload queue has its own copies. */
function useTemporaryPhotoUris() {
  const { photos } = useDevice();
  const [uris] = useState(() => new Set());
  useEffect(() => () => uris.forEach((uri) => photos.deletePhoto(uri)), [photos, uris]);
  return uris;
}

export default function PhotosField() {
  const { getValues } = useFormContext();
  const { field, fieldState } = useController({
    name: "photos",
    rules: { required: "Add at least one photo" },
  });
  const temporaryUris = useTemporaryPhotoUris();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const photos = field.value;

  function openCamera() {
    Keyboard.dismiss();
    setIsCameraOpen(true);
  }

  function addPhoto(uri) {
    temporaryUris.add(uri);
    const nextPhotos = [...getValues("photos"), { id: createUuid(), uri }];
    field.onChange(nextPhotos);
    if (nextPhotos.length >= MAX_PHOTO_COUNT) setIsCameraOpen(false);
  }

  const addButton = (
    <Pressable
      role="button"
      aria-label="Add photo"
      onPress={openCamera}
      style={({ pressed }) => [
        inputStyles.frame,
        styles.addButton,
        fieldState.error && inputStyles.invalid,
        pressed && inputStyles.inactive,
      ]}
    >
      <Icon name="camera" size={28} />
      <Text maxFontSizeMultiplier={1.2} style={textStyles.bodyStrong}>
        Add photo
      </Text>
    </Pressable>
  );

  return (
    <>
      <Field
        label={`Photos · ${photos.length} of ${MAX_PHOTO_COUNT}`}
        error={fieldState.error?.message}
      >
        {photos.length === 0 ? (
          addButton
        ) : (
          <PhotoGrid
            photos={photos}
            onRemove={(removedPhoto) =>
              field.onChange(photos.filter(({ id }) => id !== removedPhoto.id))
            }
          >
            {photos.length < MAX_PHOTO_COUNT && addButton}
          </PhotoGrid>
        )}
      </Field>
      {isCameraOpen && (
        <DamageCamera photos={photos} onCapture={addPhoto} onClose={() => setIsCameraOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  addButton: {
    flexGrow: 1,
    minHeight: 100,
    flexDirection: "column",
    justifyContent: "center",
    gap: spacing.xs,
    borderStyle: "dashed",
  },
});
