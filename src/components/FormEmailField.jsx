import FormTextField from "@/components/FormTextField";

export default function FormEmailField(fieldProps) {
  return (
    <FormTextField
      name="email"
      label="E-mail"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
