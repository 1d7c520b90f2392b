import { useNavigation } from "@react-navigation/native";

import MenuGroup from "@/components/MenuGroup";
import MenuRow from "@/components/MenuRow";
import { useSession } from "@/hooks/useSession";

export default function SettingsMenu() {
  const navigation = useNavigation();
  const { isAdmin } = useSession();
  return (
    <>
      {isAdmin && (
        <MenuGroup title="Administration">
          <MenuRow
            icon="people-outline"
            label="Users"
            detail="Invite people, set roles and sites"
            onPress={() => navigation.navigate("Users")}
          />
          <MenuRow
            icon="pricetags-outline"
            label="Damage types"
            detail="The choices in a damage report"
            onPress={() => navigation.navigate("DamageTypes")}
          />
        </MenuGroup>
      )}
      <MenuGroup title="Account">
        <MenuRow
          icon="key-outline"
          label="Change password"
          onPress={() => navigation.navigate("ChangePassword")}
        />
      </MenuGroup>
    </>
  );
}
