import { useFormState } from "react-hook-form";

import Button from "@/components/Button";
import Notice from "@/components/Notice";

/** A form's submit button, below the server error that belongs to no field. */
export default function FormSubmitButton({ control, ...buttonProps }) {
  const { errors, isSubmitting } = useFormState({ control });
  return (
    <>
      {errors.root?.server && <Notice message={errors.root.server.message} />}
      <Button isLoading={isSubmitting} {...buttonProps} />
    </>
  );
}
