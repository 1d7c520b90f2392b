import { useState } from "react";

import Button from "@/components/Button";
import ConfirmDialog from "@/components/ConfirmDialog";
import Notice from "@/components/Notice";
import { useRequestState } from "@/hooks/useRequestState";
import { useUserActions } from "@/hooks/useUsers";

export default function DeactivateButton({ user, onDeactivated }) {
  const { updateUser } = useUserActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const [{ isPending, error }, deactivateUser] = useRequestState(async () => {
    setIsConfirming(false);
    await updateUser(user.id, { active: false });
    onDeactivated();
  });

  return (
    <>
      {error && <Notice message={error.message} />}
      <Button
        label="Deactivate"
        variant="danger"
        icon="ban-outline"
        isLoading={isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={`Deactivate ${user.displayName}?`}
        message="They are signed out and cannot sign in until you reactivate them. Their reports stay."
        confirmLabel="Yes, deactivate"
        isDestructive
        onConfirm={deactivateUser}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
