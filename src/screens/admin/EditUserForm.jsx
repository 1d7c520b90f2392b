import { useState } from "react";
import { useForm } from "react-hook-form";

import Card from "@/components/Card";
import ConfirmDialog from "@/components/ConfirmDialog";
import Notice from "@/components/Notice";
import {
  canEditUser,
  getAccessLoss,
  getSharedSites,
  getUserChanges,
  getUserStatus,
} from "@/domain/users";
import { useSession } from "@/hooks/useSession";
import { useUserActions } from "@/hooks/useUsers";
import { setServerErrors } from "@/lib/formErrors";
import DeactivateButton from "@/screens/admin/DeactivateButton";
import NameField from "@/screens/admin/NameField";
import PendingInvitation from "@/screens/admin/PendingInvitation";
import ReactivateButton from "@/screens/admin/ReactivateButton";
import RoleField from "@/screens/admin/RoleField";
import SitesField from "@/screens/admin/SitesField";
import UserFormScreen from "@/screens/admin/UserFormScreen";
import UserSummary from "@/screens/admin/UserSummary";

const WARNINGS_BY_ACCESS_LOSS = {
  ownAccess: {
    title: "Reduce your own access?",
    message: "You cannot undo this yourself.",
    confirmLabel: "Reduce my access",
  },
  allSharedSites: {
    title: "Remove from your sites?",
    message: "They lose access at once and leave your list of users. Their reports stay.",
    confirmLabel: "Remove",
  },
};

export default function EditUserForm({ user }) {
  const { user: admin } = useSession();
  const { updateUser } = useUserActions();
  const [accessLoss, setAccessLoss] = useState(null);
  const [confirmation, setConfirmation] = useState(null);
  const form = useForm({
    values: { displayName: user.displayName, role: user.role, siteIds: user.siteIds },
    resetOptions: { keepDirtyValues: true },
  });
  const isEditable = canEditUser(admin, user);
  const status = getUserStatus(user);

  const saveChanges = form.handleSubmit(async (values) => {
    setAccessLoss(null);
    try {
      await updateUser(user.id, getUserChanges(user, values));
      setConfirmation(`Changes to ${values.displayName.trim()} saved.`);
    } catch (error) {
      setServerErrors(form, error);
    }
  });

  async function confirmOrSaveChanges() {
    const pendingLoss = getAccessLoss(admin, { ...user, ...form.getValues() });
    if (pendingLoss && (await form.trigger())) setAccessLoss(pendingLoss);
    else await saveChanges();
  }

  return (
    <UserFormScreen
      control={form.control}
      submitLabel="Save changes"
      onSubmit={confirmOrSaveChanges}
      confirmation={confirmation}
    >
      <Card>
        <UserSummary user={user} />
        {isEditable && status === "invited" && <PendingInvitation user={user} />}
        {isEditable && status === "deactivated" && <ReactivateButton user={user} />}
      </Card>
      {isEditable ? (
        <>
          <NameField control={form.control} />
          <RoleField control={form.control} />
        </>
      ) : (
        <Notice
          tone="info"
          message="This person also works at a site you don't manage, so you can only remove them from your own sites."
        />
      )}
      <SitesField
        control={form.control}
        sites={isEditable ? admin.sites : getSharedSites(admin, user.siteIds)}
      />
      {isEditable && user.active && user.id !== admin.id && (
        <DeactivateButton
          user={user}
          onDeactivated={() => setConfirmation(`${user.displayName} is deactivated.`)}
        />
      )}
      {accessLoss && (
        <ConfirmDialog
          isVisible
          isDestructive
          {...WARNINGS_BY_ACCESS_LOSS[accessLoss]}
          onConfirm={saveChanges}
          onCancel={() => setAccessLoss(null)}
        />
      )}
    </UserFormScreen>
  );
}
