import { StyleSheet } from "react-native";

import RecordList from "@/components/RecordList";
import { spacing } from "@/designTokens";
import ShipmentRow from "@/screens/shipments/ShipmentRow";

function renderShipment({ item }) {
  return <ShipmentRow shipment={item} />;
}

export default function ShipmentList({ query, isFiltered, onClearFilters }) {
  const empty = isFiltered
    ? {
        icon: "search-outline",
        title: "No shipments found",
        message: "Nothing at this site matches the search and filters.",
        action: { label: "Show all shipments", onPress: onClearFilters },
      }
    : { icon: "cube-outline", message: "No shipments yet – they appear once the WMS sends them." };

  return (
    <RecordList
      query={query}
      renderItem={renderShipment}
      empty={empty}
      aria-label="Shipment list"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm },
});
