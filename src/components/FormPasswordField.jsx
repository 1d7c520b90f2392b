import FormTextField from "@/components/FormTextField";

export default function FormPasswordField(fieldProps) {
  return (
    <FormTextField secureTextEntry autoCapitalize="none" autoCorrect={false} {...fieldProps} />
  );
}
