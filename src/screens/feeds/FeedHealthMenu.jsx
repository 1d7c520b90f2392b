import { useNavigation } from "@react-navigation/native";

import MenuGroup from "@/components/MenuGroup";
import MenuRow from "@/components/MenuRow";

export default function FeedHealthMenu() {
  const navigation = useNavigation();
  return (
    <MenuGroup title="Site feeds">
      <MenuRow
        icon="pulse-outline"
        label="Feed health"
        detail="The WMS and the dock cameras"
        onPress={() => navigation.navigate("FeedHealth")}
      />
    </MenuGroup>
  );
}
