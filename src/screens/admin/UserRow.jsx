import { useNavigation } from "@react-navigation/native";

import { memoizeRow } from "@/components/memoizeRow";
import RowCard from "@/components/RowCard";
import UserSummary from "@/screens/admin/UserSummary";

function UserRow({ user }) {
  const navigation = useNavigation();
  return (
    <RowCard onPress={() => navigation.navigate("EditUser", { userId: user.id })}>
      <UserSummary user={user} />
    </RowCard>
  );
}

export default memoizeRow(UserRow);
