import { useState } from "react";
import { StyleSheet, View } from "react-native";

import Screen from "@/components/Screen";
import SearchField from "@/components/SearchField";
import { spacing } from "@/designTokens";
import { useAssetSearch } from "@/hooks/useAssets";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useShipments } from "@/hooks/useShipments";
import AssetSearchResults from "@/screens/shipments/AssetSearchResults";
import SearchScopeTabs from "@/screens/shipments/SearchScopeTabs";
import ShipmentFilterChips from "@/screens/shipments/ShipmentFilterChips";
import ShipmentList from "@/screens/shipments/ShipmentList";

export default function ShipmentsScreen() {
  const [inputText, setInputText] = useState("");
  const [filters, setFilters] = useState({});
  const [selectedScope, setSelectedScope] = useState(null);
  const searchText = useDebouncedValue(inputText.trim());
  const parameters = { ...filters, q: searchText || undefined };
  const shipments = useShipments(parameters);
  const assets = useAssetSearch(searchText);

  const hasOnlyAssetMatches =
    !shipments.isLoading && !shipments.data?.length && assets.data?.length > 0;
  const scope = selectedScope ?? (hasOnlyAssetMatches ? "assets" : "shipments");

  function changeInputText(text) {
    setInputText(text);
    if (!text) setSelectedScope(null);
  }

  function clearFilters() {
    changeInputText("");
    setFilters({});
  }

  return (
    <Screen title="Shipments">
      <View style={styles.search}>
        <SearchField
          label="Search shipments and pallets"
          placeholder="Number, WMS ID or truck plate"
          value={inputText}
          onChangeText={changeInputText}
        />
        {searchText ? (
          <SearchScopeTabs
            shipments={shipments}
            assets={assets}
            scope={scope}
            onChange={setSelectedScope}
          />
        ) : null}
      </View>
      {searchText && scope === "assets" ? (
        <AssetSearchResults query={assets} />
      ) : (
        <>
          <ShipmentFilterChips filters={filters} onChange={setFilters} />
          {/* The key resets the scroll position when the parameters change. */}
          <ShipmentList
            key={JSON.stringify(parameters)}
            query={shipments}
            isFiltered={Object.values(parameters).some(Boolean)}
            onClearFilters={clearFilters}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
