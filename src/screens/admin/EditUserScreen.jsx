import QueryFallback from "@/components/QueryFallback";
import Screen from "@/components/Screen";
import { useUser } from "@/hooks/useUsers";
import EditUserForm from "@/screens/admin/EditUserForm";

export default function EditUserScreen({ route }) {
  const user = useUser(route.params.userId);
  if (user.data) return <EditUserForm user={user.data} />;
  return (
    <Screen>
      <QueryFallback query={user} />
    </Screen>
  );
}
