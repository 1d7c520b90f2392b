import { Controller } from "react-hook-form";

import TextField from "@/components/TextField";

/** A TextField bound to the react-hook-form field `name`. */
export default function FormTextField({ control, name, rules, ...textFieldProps }) {
  return (
    <Controller
      control={control}
      name={name}
      rules={rules}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          {...textFieldProps}
        />
      )}
    />
  );
}
