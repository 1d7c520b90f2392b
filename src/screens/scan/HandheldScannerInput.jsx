import { useEffect, useRef } from "react";
import { StyleSheet, TextInput } from "react-native";

// Ends a scan from a scanner that sends no Enter or Tab suffix.
export const SCAN_IDLE_TIMEOUT_MS = 1000;
// Leaves time for the parent to unmount this input when the user taps a visible field.
const REFOCUS_DELAY_MS = 300;
const SUFFIX_PATTERN = /[\t\r\n]$/;

/** An invisible field that holds the focus and receives the keystrokes of a handheld scanner. */
export default function HandheldScannerInput({ onScan }) {
  const inputRef = useRef(null);
  const textRef = useRef("");
  // The field is never cleared, because the native side drops a clear that races with a keystroke.
  const submittedTextRef = useRef("");
  const timerRef = useRef(null);

  useEffect(() => () => clearTimeout(timerRef.current), []);

  function submitScan() {
    clearTimeout(timerRef.current);
    const text = textRef.current;
    const offset = text.startsWith(submittedTextRef.current) ? submittedTextRef.current.length : 0;
    const code = text.slice(offset).trim();
    submittedTextRef.current = text;
    if (code) onScan(code);
  }

  function handleChangeText(text) {
    textRef.current = text;
    clearTimeout(timerRef.current);
    if (SUFFIX_PATTERN.test(text)) submitScan();
    else timerRef.current = setTimeout(submitScan, SCAN_IDLE_TIMEOUT_MS);
  }

  // A Tab suffix that arrives as a key press moves the focus instead of adding a character.
  function handleBlur() {
    submitScan();
    timerRef.current = setTimeout(() => inputRef.current?.focus(), REFOCUS_DELAY_MS);
  }

  return (
    <TextInput
      ref={inputRef}
      aria-label="Handheld scanner input"
      autoFocus
      showSoftInputOnFocus={false}
      caretHidden
      contextMenuHidden
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      blurOnSubmit={false}
      onChangeText={handleChangeText}
      onSubmitEditing={submitScan}
      onBlur={handleBlur}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  // Android gives no focus to a view without a size.
  input: { position: "absolute", top: 0, left: 0, width: 1, height: 1, padding: 0, opacity: 0 },
});
