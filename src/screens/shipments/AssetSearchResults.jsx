import RecordList from "@/components/RecordList";
import { joinDetails } from "@/domain/text";
import AssetRow from "@/screens/assets/AssetRow";

const EMPTY_MESSAGE = {
  icon: "search-outline",
  title: "No pallets found",
  message: "Check the WMS ID, marker code or SKU.",
};

function renderAsset({ item }) {
  return <AssetRow asset={item} detail={joinDetails(item.sku, item.shipmentNumber)} />;
}

export default function AssetSearchResults({ query }) {
  return <RecordList query={query} renderItem={renderAsset} empty={EMPTY_MESSAGE} />;
}
