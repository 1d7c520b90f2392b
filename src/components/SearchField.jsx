import { StyleSheet, TextInput, View } from "react-native";

import Icon from "@/components/Icon";
import IconButton from "@/components/IconButton";
import { inputStyles } from "@/components/inputStyles";
import { colors, spacing } from "@/designTokens";

export default function SearchField({ label, value, onChangeText, ...inputProps }) {
  return (
    <View style={[inputStyles.frame, styles.frame]}>
      <Icon name="search" color={colors.textMuted} />
      <TextInput
        role="searchbox"
        aria-label={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={100}
        returnKeyType="search"
        placeholderTextColor={colors.textMuted}
        style={[inputStyles.text, styles.input]}
        {...inputProps}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color={colors.textMuted}
          onPress={() => onChangeText("")}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingLeft: spacing.md },
  input: { alignSelf: "stretch", paddingHorizontal: spacing.sm },
});
