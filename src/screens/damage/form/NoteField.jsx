import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { Keyboard } from "react-native";

import FormTextField from "@/components/FormTextField";
import { MAX_NOTE_LENGTH } from "@/domain/damageReports";

/** The form's last field. It scrolls `scrollRef` to the end, where the keyboard cannot cover it. */
export default function NoteField({ scrollRef }) {
  const note = useWatch({ name: "note" });
  const [isFocused, setIsFocused] = useState(false);

  useEffect(() => {
    if (!isFocused) return undefined;
    const listener = Keyboard.addListener("keyboardDidShow", () => scrollRef.current.scrollToEnd());
    return () => listener.remove();
  }, [isFocused, scrollRef]);

  return (
    <FormTextField
      name="note"
      label="Note (optional)"
      placeholder="What happened, and where on the pallet?"
      hint={`${note.length} of ${MAX_NOTE_LENGTH} characters`}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      multiline
      maxLength={MAX_NOTE_LENGTH}
    />
  );
}
