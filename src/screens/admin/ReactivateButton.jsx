import Button from "@/components/Button";
import Notice from "@/components/Notice";
import { useRequestState } from "@/hooks/useRequestState";
import { useUserActions } from "@/hooks/useUsers";

export default function ReactivateButton({ user }) {
  const { updateUser } = useUserActions();
  const [{ isPending, error }, reactivateUser] = useRequestState(() =>
    updateUser(user.id, { active: true }),
  );
  return (
    <>
      {error && <Notice message={error.message} />}
      <Button
        label="Reactivate"
        variant="secondary"
        icon="refresh-outline"
        isLoading={isPending}
        onPress={reactivateUser}
      />
    </>
  );
}
