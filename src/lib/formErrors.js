/**
 * Shows a failed request in a react-hook-form `form`: each field's message beside that field, and
 * any other failure in `errors.root.server`.
 */
export function setServerErrors(form, error) {
  const fieldErrors = Object.entries(error.fields ?? {});
  const values = form.getValues();
  for (const [name, messages] of fieldErrors) {
    form.setError(name in values ? name : "root.server", { message: messages.join(" ") });
  }
  if (fieldErrors.length === 0) form.setError("root.server", { message: error.message });
}
