import { useState } from "react";

import Button from "@/components/Button";
import ConfirmDialog from "@/components/ConfirmDialog";
import Notice from "@/components/Notice";
import { useRequestState } from "@/hooks/useRequestState";
import { useUserActions } from "@/hooks/useUsers";

export default function ActivationButton({ user }) {
  const { updateUser } = useUserActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const [{ isPending, error }, setActive] = useRequestState((active) =>
    updateUser(user.id, { active }),
  );

  function deactivateUser() {
    setIsConfirming(false);
    setActive(false);
  }

  return (
    <>
      {error && <Notice message={error.message} />}
      {user.active ? (
        <Button
          label="Deactivate"
          variant="danger"
          icon="ban-outline"
          isLoading={isPending}
          onPress={() => setIsConfirming(true)}
        />
      ) : (
        <Button
          label="Reactivate"
          variant="secondary"
          icon="refresh-outline"
          isLoading={isPending}
          onPress={() => setActive(true)}
        />
      )}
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
