import { useRef, useState } from "react";
import { ActivityIndicator, StyleSheet, TextInput, View } from "react-native";

import Button from "@/components/Button";
import Icon from "@/components/Icon";
import { inputStyles } from "@/components/inputStyles";
import { colors, spacing } from "@/designTokens";
import HandheldScannerInput from "@/screens/scan/HandheldScannerInput";

/** Takes a code from the manual entry field, or while that is not in use from a handheld scanner. */
export default function CodeEntry({ isActive, isSearching, onSubmit }) {
  const inputRef = useRef(null);
  const [text, setText] = useState("");
  const [isEditing, setIsEditing] = useState(false);

  function submitText() {
    const code = text.trim();
    if (code) {
      inputRef.current.blur();
      onSubmit(code);
    } else {
      inputRef.current.focus();
    }
  }

  async function submitScan(code) {
    await onSubmit(code);
    // A scanner's Tab suffix has moved the focus to the manual entry field. The scanner input
    // takes it back on mount; after blur(), Android with a keyboard would refocus the first field.
    setIsEditing(false);
  }

  return (
    <View style={styles.row}>
      {isActive && !isEditing && <HandheldScannerInput onScan={submitScan} />}
      <View style={[inputStyles.frame, isEditing && inputStyles.focused, styles.frame]}>
        {isSearching ? (
          <ActivityIndicator aria-label="Looking up the pallet" color={colors.text} />
        ) : (
          <Icon name="keypad-outline" color={colors.textMuted} />
        )}
        <TextInput
          ref={inputRef}
          aria-label="Marker code or WMS ID"
          placeholder="Marker code or WMS ID"
          placeholderTextColor={colors.textMuted}
          value={text}
          onChangeText={setText}
          onFocus={() => setIsEditing(true)}
          onBlur={() => setIsEditing(false)}
          onSubmitEditing={submitText}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="search"
          selectTextOnFocus
          style={[inputStyles.text, styles.input]}
        />
      </View>
      <Button label="Find" accessibilityLabel="Find pallet" onPress={submitText} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  frame: { flex: 1, paddingLeft: spacing.md },
  input: { alignSelf: "stretch", paddingHorizontal: spacing.sm },
});
