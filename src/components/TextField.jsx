import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import Field from "@/components/Field";
import IconButton from "@/components/IconButton";
import { inputStyles } from "@/components/inputStyles";
import { colors } from "@/designTokens";

export default function TextField({
  label,
  error,
  hint,
  secureTextEntry,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Field label={label} error={error} hint={hint}>
      <View
        style={[
          inputStyles.frame,
          isFocused && inputStyles.focused,
          error && inputStyles.invalid,
          inputProps.editable === false && inputStyles.inactive,
        ]}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[inputStyles.text, styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? "eye-off-outline" : "eye-outline"}
            label={`${isRevealed ? "Hide" : "Show"} ${label.toLowerCase()}`}
            color={colors.textSecondary}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { alignSelf: "stretch" },
  multiline: { minHeight: 96, textAlignVertical: "top" },
});
