import { Text } from "react-native";

import Button from "@/components/Button";
import Notice from "@/components/Notice";
import { textStyles } from "@/designTokens";
import { useRequestState } from "@/hooks/useRequestState";
import { useUserActions } from "@/hooks/useUsers";

export default function PendingInvitation({ user }) {
  const [{ isPending, isSuccess, error }, resendInvitation] = useRequestState(
    useUserActions().resendInvitation,
  );
  return (
    <>
      {isSuccess ? (
        <Notice tone="success" message="New invitation sent. The old link no longer works." />
      ) : (
        <Text style={textStyles.secondary}>They have not chosen a password yet.</Text>
      )}
      {error && <Notice message={error.message} />}
      <Button
        label="Resend invitation"
        variant="secondary"
        icon="mail-outline"
        isLoading={isPending}
        onPress={() => resendInvitation(user.id)}
      />
    </>
  );
}
