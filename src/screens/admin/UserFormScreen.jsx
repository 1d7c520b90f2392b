import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useFormState } from "react-hook-form";

import DiscardChangesDialog from "@/components/DiscardChangesDialog";
import FormScreen from "@/components/FormScreen";
import FormSubmitButton from "@/components/FormSubmitButton";

/** The frame of a user form. Once `confirmation` is set, it returns to the list, which shows it. */
export default function UserFormScreen({ control, submitLabel, onSubmit, confirmation, children }) {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control });

  useEffect(() => {
    if (confirmation) navigation.popTo("Users", { confirmation });
  }, [navigation, confirmation]);

  return (
    <FormScreen
      footer={<FormSubmitButton control={control} label={submitLabel} onPress={onSubmit} />}
    >
      {children}
      <DiscardChangesDialog hasChanges={isDirty && !confirmation} />
    </FormScreen>
  );
}
