import { useWatch } from "react-hook-form";

import FormTextField from "@/components/FormTextField";
import { MAX_NOTE_LENGTH } from "@/domain/damageReports";

export default function NoteField() {
  const note = useWatch({ name: "note" });
  return (
    <FormTextField
      name="note"
      label="Note (optional)"
      placeholder="What happened, and where on the pallet?"
      hint={`${note.length} of ${MAX_NOTE_LENGTH} characters`}
      multiline
      maxLength={MAX_NOTE_LENGTH}
    />
  );
}
