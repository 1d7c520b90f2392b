import { useState } from "react";

import { joinDetails } from "@/domain/text";
import { useAssetSearch } from "@/hooks/useAssets";
import { useConnectionState } from "@/hooks/useConnectionState";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useShipmentAssets } from "@/hooks/useShipments";
import SearchPickerSheet from "@/screens/damage/form/SearchPickerSheet";

/**
 * Offers the pallets of the shipment in `values`, and searches the whole site. `onSelect` gets the
 * form's new wmsId, assetId, shipmentId and shipmentNumber.
 */
export default function PalletPicker({ values, onSelect, onClose }) {
  const [inputText, setInputText] = useState("");
  const searchText = useDebouncedValue(inputText.trim());
  const manifestQuery = useShipmentAssets(values.shipmentId);
  const searchQuery = useAssetSearch(searchText);
  const { isServerReachable } = useConnectionState();
  const query = searchText ? searchQuery : manifestQuery;
  const findAsset = ({ data }, wmsId) => data?.find((asset) => asset.wmsId === wmsId);

  const options = (query.data ?? []).map(({ wmsId, sku, location, shipmentNumber }) => ({
    value: wmsId,
    label: wmsId,
    detail: joinDetails(sku, location, shipmentNumber),
  }));
  // Offline the phone knows only the pallets of open shipments.
  if (searchText && !isServerReachable && !findAsset(query, searchText)) {
    options.push({
      value: searchText,
      label: `Use “${searchText}”`,
      detail: "The WMS ID is checked when the report is sent.",
    });
  }

  function selectPallet(wmsId) {
    const asset = findAsset(query, wmsId);
    const shipmentSource = findAsset(manifestQuery, wmsId) ? values : asset;
    onSelect({
      wmsId,
      assetId: asset?.id ?? null,
      shipmentId: shipmentSource?.shipmentId ?? null,
      shipmentNumber: shipmentSource?.shipmentNumber ?? null,
    });
  }

  return (
    <SearchPickerSheet
      title={
        values.shipmentId && !searchText ? `Pallets on ${values.shipmentNumber}` : "Choose a pallet"
      }
      search={{
        label: "Search pallets",
        placeholder: "WMS ID, marker code or SKU",
        autoFocus: !values.shipmentId,
        value: inputText,
        onChangeText: setInputText,
      }}
      query={query}
      emptyMessage={searchText ? "No pallet found." : "Type the WMS ID from the pallet's label."}
      options={options}
      value={values.wmsId}
      onSelect={selectPallet}
      onClose={onClose}
    />
  );
}
