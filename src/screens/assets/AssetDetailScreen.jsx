import { StyleSheet, Text, View } from "react-native";

import QueryFallback from "@/components/QueryFallback";
import Screen from "@/components/Screen";
import SegmentedTabs from "@/components/SegmentedTabs";
import SplitRow from "@/components/SplitRow";
import StatusTag from "@/components/StatusTag";
import { spacing, textStyles } from "@/designTokens";
import { useAsset } from "@/hooks/useAssets";
import AssetGeneralTab from "@/screens/assets/AssetGeneralTab";
import AssetTimelineTab from "@/screens/assets/AssetTimelineTab";
import AssetDamageTab from "@/screens/damage/AssetDamageTab";
import NextPalletScanner from "@/screens/scan/NextPalletScanner";

const TABS = [
  { value: "general", label: "General", Content: AssetGeneralTab },
  { value: "timeline", label: "Timeline", Content: AssetTimelineTab },
  { value: "damage", label: "Damage", Content: AssetDamageTab },
];

export default function AssetDetailScreen({ navigation, route }) {
  const { assetId, tab = "general" } = route.params;
  const assetQuery = useAsset(assetId);
  const asset = assetQuery.data;
  const { Content } = TABS.find(({ value }) => value === tab);

  return (
    <Screen>
      <NextPalletScanner />
      {asset ? (
        <>
          <View style={styles.header}>
            <SplitRow>
              <Text role="heading" maxFontSizeMultiplier={1.4} style={textStyles.title}>
                {asset.wmsId}
              </Text>
              <StatusTag status={asset.status} />
            </SplitRow>
            <SegmentedTabs
              options={TABS}
              value={tab}
              onChange={(value) => navigation.setParams({ tab: value })}
            />
          </View>
          <Content key={asset.id} asset={asset} />
        </>
      ) : (
        <QueryFallback query={assetQuery} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
