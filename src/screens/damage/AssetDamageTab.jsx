import { useNavigation } from "@react-navigation/native";

import ActionBar from "@/components/ActionBar";
import Button from "@/components/Button";
import DamageReportList from "@/screens/damage/DamageReportList";

const EMPTY_MESSAGE = {
  icon: "shield-checkmark-outline",
  message: "No damage has been reported on this pallet.",
};

export default function AssetDamageTab({ asset }) {
  const navigation = useNavigation();
  return (
    <>
      <DamageReportList filters={{ assetId: asset.id }} empty={EMPTY_MESSAGE} />
      <ActionBar>
        <Button
          label="New report"
          icon="camera"
          onPress={() => navigation.navigate("DamageForm", { assetId: asset.id })}
        />
      </ActionBar>
    </>
  );
}
