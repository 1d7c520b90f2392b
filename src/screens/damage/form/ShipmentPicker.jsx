import { useState } from "react";

import { getStatusLabel } from "@/domain/statuses";
import { joinDetails } from "@/domain/text";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useShipments } from "@/hooks/useShipments";
import SearchPickerSheet from "@/screens/damage/form/SearchPickerSheet";

/** `onSelect` gets the shipment, or undefined for "No shipment". */
export default function ShipmentPicker({ shipmentId, onSelect, onClose }) {
  const [inputText, setInputText] = useState("");
  const searchText = useDebouncedValue(inputText.trim());
  const query = useShipments({ q: searchText || undefined });
  const shipments = query.data ?? [];
  const options = shipments.map(({ id, number, destination, status }) => ({
    value: id,
    label: number,
    detail: joinDetails(destination, getStatusLabel(status)),
  }));

  return (
    <SearchPickerSheet
      title="Choose a shipment"
      search={{
        label: "Search shipments",
        placeholder: "Number, WMS ID or truck plate",
        value: inputText,
        onChangeText: setInputText,
      }}
      query={query}
      emptyMessage="No shipment found."
      options={[{ value: null, label: "No shipment" }, ...options]}
      value={shipmentId}
      onSelect={(id) => onSelect(shipments.find((shipment) => shipment.id === id))}
      onClose={onClose}
    />
  );
}
