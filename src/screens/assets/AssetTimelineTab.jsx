import { StyleSheet } from "react-native";

import RecordList from "@/components/RecordList";
import { spacing } from "@/designTokens";
import { useAssetEvents } from "@/hooks/useAssets";
import AssetEventRow from "@/screens/assets/AssetEventRow";

const EMPTY_MESSAGE = {
  icon: "time-outline",
  message: "No movements yet – they appear once the WMS or a camera reports one.",
};

export default function AssetTimelineTab({ asset }) {
  const query = useAssetEvents(asset.id);
  return (
    <RecordList
      query={query}
      renderItem={({ item, index }) => (
        <AssetEventRow event={item} isLast={index === query.data.length - 1} />
      )}
      empty={EMPTY_MESSAGE}
      role="list"
      aria-label="Pallet history"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingTop: spacing.xl },
});
