import { useForm } from "react-hook-form";

import DiscardChangesDialog from "@/components/DiscardChangesDialog";
import FormPasswordField from "@/components/FormPasswordField";
import FormScreen from "@/components/FormScreen";
import FormSubmitButton from "@/components/FormSubmitButton";
import StateMessage from "@/components/StateMessage";
import { usePasswordActions } from "@/hooks/usePasswordActions";
import { setServerErrors } from "@/lib/formErrors";

const EMPTY_VALUES = { currentPassword: "", newPassword: "", repeatedPassword: "" };

function validateRepeatedPassword(repeatedPassword, { newPassword }) {
  return repeatedPassword === newPassword || "The two passwords are not the same";
}

export default function ChangePasswordScreen({ navigation }) {
  const { changePassword } = usePasswordActions();
  const form = useForm({ defaultValues: EMPTY_VALUES });
  const { isDirty, isSubmitSuccessful } = form.formState;
  const submitForm = form.handleSubmit((passwords) =>
    changePassword(passwords).catch((error) => setServerErrors(form, error)),
  );

  if (isSubmitSuccessful) {
    return (
      <FormScreen>
        <StateMessage
          icon="checkmark-circle-outline"
          title="Password changed"
          message="You stay signed in on this phone. Any other phone has been signed out."
          action={{ label: "Done", variant: "primary", onPress: navigation.goBack }}
        />
      </FormScreen>
    );
  }

  return (
    <FormScreen
      footer={
        <FormSubmitButton control={form.control} label="Save password" onPress={submitForm} />
      }
    >
      <FormPasswordField
        control={form.control}
        name="currentPassword"
        rules={{ required: "Enter your current password" }}
        label="Current password"
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("newPassword")}
      />
      <FormPasswordField
        control={form.control}
        name="newPassword"
        rules={{ required: "Enter a new password" }}
        label="New password"
        hint="At least 8 characters. Not only numbers, your name or a common password."
        autoComplete="new-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("repeatedPassword")}
      />
      <FormPasswordField
        control={form.control}
        name="repeatedPassword"
        rules={{ validate: validateRepeatedPassword }}
        label="Repeat password"
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <DiscardChangesDialog hasChanges={isDirty} />
    </FormScreen>
  );
}
