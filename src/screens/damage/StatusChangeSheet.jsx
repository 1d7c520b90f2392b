import { useForm } from "react-hook-form";
import { Text } from "react-native";

import BottomSheet from "@/components/BottomSheet";
import FormSubmitButton from "@/components/FormSubmitButton";
import FormTextField from "@/components/FormTextField";
import { textStyles } from "@/designTokens";
import { MAX_NOTE_LENGTH } from "@/domain/damageReports";
import { useChangeReportStatus } from "@/hooks/useDamageReports";
import { setServerErrors } from "@/lib/formErrors";

const CONTENT_BY_STATUS = {
  acknowledged: {
    title: "Acknowledge report",
    explanation: "This shows the team that you are following it up. The pallet stays damaged.",
    noteLabel: "Note (optional)",
    confirmLabel: "Mark as acknowledged",
  },
  resolved: {
    title: "Resolve report",
    explanation:
      "This can't be undone. The pallet stops showing as damaged once all its reports are resolved.",
    noteLabel: "Note",
    confirmLabel: "Mark as resolved",
  },
};

/** Sets `report` to `status`. It is closed while `status` is null, and keeps its note meanwhile. */
export default function StatusChangeSheet({ report, status, onClose }) {
  const changeReportStatus = useChangeReportStatus();
  const form = useForm({ defaultValues: { note: "" } });
  if (!status) return null;
  const { title, explanation, noteLabel, confirmLabel } = CONTENT_BY_STATUS[status];

  function validateNote(note) {
    return status !== "resolved" || note.trim() !== "" || "Say how the damage was resolved";
  }

  function closeSheet() {
    form.clearErrors();
    onClose();
  }

  async function submitChange({ note }) {
    try {
      await changeReportStatus(report, status, note.trim());
      form.resetField("note");
      onClose();
    } catch (error) {
      setServerErrors(form, error);
    }
  }

  return (
    <BottomSheet isVisible title={title} onClose={closeSheet}>
      <Text style={textStyles.secondary}>{explanation}</Text>
      <FormTextField
        control={form.control}
        name="note"
        rules={{ validate: validateNote }}
        label={noteLabel}
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
      <FormSubmitButton
        control={form.control}
        label={confirmLabel}
        onPress={form.handleSubmit(submitChange)}
      />
    </BottomSheet>
  );
}
