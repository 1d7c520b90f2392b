import { useController } from "react-hook-form";

import ChoiceRow from "@/components/ChoiceRow";
import { ROLE_OPTIONS } from "@/domain/users";
import ChoiceGroup from "@/screens/admin/ChoiceGroup";

export default function RoleField({ control }) {
  const { field, fieldState } = useController({ control, name: "role" });
  return (
    <ChoiceGroup role="radiogroup" label="Role" error={fieldState.error?.message}>
      {ROLE_OPTIONS.map(({ value, label, detail }) => (
        <ChoiceRow
          key={value}
          role="radio"
          label={label}
          detail={detail}
          isChecked={field.value === value}
          onPress={() => field.onChange(value)}
        />
      ))}
    </ChoiceGroup>
  );
}
