import { useState } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";

import PickerButton from "@/components/PickerButton";
import { useShipmentAssets } from "@/hooks/useShipments";
import ShipmentPicker from "@/screens/damage/form/ShipmentPicker";

export default function ShipmentField() {
  const { setValue } = useFormContext();
  const [shipmentId, shipmentNumber] = useWatch({ name: ["shipmentId", "shipmentNumber"] });
  const manifest = useShipmentAssets(shipmentId).data;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  // Without the manifest of `selectedId` on the phone, the server decides.
  function validateShipment(selectedId, { wmsId }) {
    if (!wmsId || !manifest || selectedId !== shipmentId) return true;
    return manifest.some((asset) => asset.wmsId === wmsId) || "This pallet is not on this shipment";
  }

  const { field, fieldState } = useController({
    name: "shipmentId",
    rules: { validate: validateShipment },
  });

  function selectShipment(shipment) {
    setValue("shipmentNumber", shipment?.number ?? null);
    field.onChange(shipment?.id ?? null);
  }

  return (
    <>
      <PickerButton
        label="Shipment"
        valueText={shipmentNumber}
        placeholder="None"
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <ShipmentPicker
          shipmentId={shipmentId}
          onSelect={selectShipment}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
