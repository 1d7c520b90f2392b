import { useController, useFormContext } from "react-hook-form";

import Field from "@/components/Field";
import Notice from "@/components/Notice";
import PickerField from "@/components/PickerField";
import { useDamageTypes } from "@/hooks/useDamageTypes";

export default function DamageTypeField() {
  const { getValues, setValue } = useFormContext();
  const query = useDamageTypes(getValues("siteId"));
  const options = (query.data ?? [])
    .filter(({ active }) => active)
    .map(({ id, label }) => ({ value: id, label }));
  const findOption = (typeId) => options.find(({ value }) => value === typeId);
  const { field, fieldState } = useController({
    name: "typeId",
    rules: { validate: (typeId) => findOption(typeId) !== undefined || "Choose a damage type" },
  });

  function selectType(typeId) {
    setValue("typeLabel", findOption(typeId).label);
    field.onChange(typeId);
  }

  if (options.length === 0 && !query.isLoading) {
    return (
      <Field label="Damage type" error={fieldState.error?.message}>
        <Notice
          tone="warning"
          message={
            query.error?.message ??
            "This site has no damage types. Ask your administrator to add one."
          }
          action={{ label: "Try again", onPress: query.refetch }}
        />
      </Field>
    );
  }
  return (
    <PickerField
      label="Damage type"
      placeholder={query.isLoading ? "Loading…" : "Choose a type"}
      options={options}
      value={field.value}
      onChange={selectType}
      error={fieldState.error?.message}
    />
  );
}
