import { useState } from "react";
import { useController, useFormContext } from "react-hook-form";

import PickerButton from "@/components/PickerButton";
import PalletPicker from "@/screens/damage/form/PalletPicker";

export default function PalletField() {
  const { clearErrors, getValues, setValue } = useFormContext();
  const { field, fieldState } = useController({
    name: "wmsId",
    rules: { required: "Choose a pallet" },
  });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectPallet({ wmsId, ...otherValues }) {
    for (const [name, value] of Object.entries(otherValues)) setValue(name, value);
    clearErrors("shipmentId");
    field.onChange(wmsId);
  }

  return (
    <>
      <PickerButton
        label="WMS ID"
        valueText={field.value}
        placeholder="Find the pallet"
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PalletPicker
          values={getValues()}
          onSelect={selectPallet}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
