import { useForm } from "react-hook-form";

import BottomSheet from "@/components/BottomSheet";
import FormSubmitButton from "@/components/FormSubmitButton";
import FormTextField from "@/components/FormTextField";
import { setServerErrors } from "@/lib/formErrors";

/** Asks for a damage type's label. Unsaved text is still there when the sheet opens again. */
export default function DamageTypeSheet({
  isVisible,
  title,
  hint,
  savedLabel = "",
  onSave,
  onClose,
}) {
  const form = useForm({ values: { label: savedLabel } });
  const submitForm = form.handleSubmit(async ({ label }) => {
    try {
      await onSave(label.trim());
      onClose();
      form.reset();
    } catch (error) {
      setServerErrors(form, error);
    }
  });

  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="label"
        rules={{ validate: (label) => label.trim() !== "" || "Enter a name" }}
        label="Name"
        hint={hint}
        maxLength={60}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <FormSubmitButton control={form.control} label="Save" onPress={submitForm} />
    </BottomSheet>
  );
}
