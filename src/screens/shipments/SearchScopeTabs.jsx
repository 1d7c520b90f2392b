import SegmentedTabs from "@/components/SegmentedTabs";

function formatLabel(name, { data, hasNextPage }) {
  return data ? `${name} (${data.length}${hasNextPage ? "+" : ""})` : name;
}

/** Switches a search between its shipment and its asset results, and counts both. */
export default function SearchScopeTabs({ shipments, assets, scope, onChange }) {
  const options = [
    { value: "shipments", label: formatLabel("Shipments", shipments) },
    { value: "assets", label: formatLabel("Pallets", assets) },
  ];
  return <SegmentedTabs options={options} value={scope} onChange={onChange} />;
}
