import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";

import Button from "@/components/Button";
import FormEmailField from "@/components/FormEmailField";
import FormPasswordField from "@/components/FormPasswordField";
import FormSubmitButton from "@/components/FormSubmitButton";
import { useSession } from "@/hooks/useSession";
import { setServerErrors } from "@/lib/formErrors";

export default function SignInForm() {
  const navigation = useNavigation();
  const { signIn } = useSession();
  const form = useForm({ defaultValues: { email: "", password: "" } });

  const submitForm = form.handleSubmit(({ email, password }) =>
    signIn({ email: email.trim(), password }).catch((error) => setServerErrors(form, error)),
  );

  return (
    <>
      <FormEmailField
        control={form.control}
        rules={{ required: "Enter your e-mail address" }}
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormPasswordField
        control={form.control}
        name="password"
        rules={{ required: "Enter your password" }}
        label="Password"
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <FormSubmitButton control={form.control} label="Sign in" onPress={submitForm} />
      <Button
        label="Forgot password?"
        variant="text"
        onPress={() => navigation.navigate("ForgotPassword", { email: form.getValues("email") })}
      />
    </>
  );
}
