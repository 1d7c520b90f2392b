import FormTextField from "@/components/FormTextField";

export default function NameField({ control }) {
  return (
    <FormTextField
      control={control}
      name="displayName"
      rules={{ validate: (name) => name.trim() !== "" || "Enter their name" }}
      label="Name"
      maxLength={100}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}
