import { useState } from "react";

import PickerButton from "@/components/PickerButton";
import PickerSheet from "@/components/PickerSheet";

export default function PickerField({ label, options, value, onChange, ...buttonProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerButton
        label={label}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      <PickerSheet
        isVisible={isOpen}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
