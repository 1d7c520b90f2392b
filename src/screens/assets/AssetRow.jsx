import { useNavigation } from "@react-navigation/native";
import { Text } from "react-native";

import { memoizeRow } from "@/components/memoizeRow";
import RowCard from "@/components/RowCard";
import SplitRow from "@/components/SplitRow";
import StatusTag from "@/components/StatusTag";
import Tag from "@/components/Tag";
import { textStyles } from "@/designTokens";
import { joinDetails } from "@/domain/text";

/**
 * @param {object} props
 * @param {import("@/types/api").components["schemas"]["Asset"]} props.asset
 * @param {string} [props.detail] Shown after the location.
 * @param {string} [props.warning]
 */
function AssetRow({ asset, detail, warning }) {
  const navigation = useNavigation();
  return (
    <RowCard onPress={() => navigation.navigate("AssetDetail", { assetId: asset.id })}>
      <SplitRow>
        <Text style={textStyles.bodyStrong}>{asset.wmsId}</Text>
        <StatusTag status={asset.status} />
      </SplitRow>
      <SplitRow>
        <Text style={textStyles.secondary}>
          {joinDetails(asset.location || "Location unknown", detail)}
        </Text>
        {warning ? <Tag label={warning} tone="warning" icon="warning" /> : null}
      </SplitRow>
    </RowCard>
  );
}

export default memoizeRow(AssetRow);
