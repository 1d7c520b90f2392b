import { useForm } from "react-hook-form";
import { Text } from "react-native";

import FormEmailField from "@/components/FormEmailField";
import FormScreen from "@/components/FormScreen";
import FormSubmitButton from "@/components/FormSubmitButton";
import StateMessage from "@/components/StateMessage";
import { textStyles } from "@/designTokens";
import { usePasswordActions } from "@/hooks/usePasswordActions";
import { setServerErrors } from "@/lib/formErrors";

export default function ForgotPasswordScreen({ navigation, route }) {
  const { sendResetLink } = usePasswordActions();
  const form = useForm({ defaultValues: { email: route.params.email } });
  const submitForm = form.handleSubmit(({ email }) =>
    sendResetLink(email).catch((error) => setServerErrors(form, error)),
  );

  if (form.formState.isSubmitSuccessful) {
    const email = form.getValues("email").trim();
    return (
      <FormScreen>
        <StateMessage
          icon="mail-outline"
          title="Check your e-mail"
          message={`If ${email} has an account, a link is on its way. Nothing there? Look in your spam folder or ask your administrator.`}
          action={{ label: "Back to sign-in", variant: "primary", onPress: navigation.goBack }}
        />
      </FormScreen>
    );
  }

  return (
    <FormScreen
      footer={<FormSubmitButton control={form.control} label="Send link" onPress={submitForm} />}
    >
      <Text style={textStyles.secondary}>
        Enter the address you sign in with. You will get a link to choose a new password.
      </Text>
      <FormEmailField
        control={form.control}
        rules={{ required: "Enter your e-mail address" }}
        autoComplete="username"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}
