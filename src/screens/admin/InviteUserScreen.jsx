import { useState } from "react";
import { useForm } from "react-hook-form";

import FormEmailField from "@/components/FormEmailField";
import { useSession } from "@/hooks/useSession";
import { useUserActions } from "@/hooks/useUsers";
import { setServerErrors } from "@/lib/formErrors";
import NameField from "@/screens/admin/NameField";
import RoleField from "@/screens/admin/RoleField";
import SitesField from "@/screens/admin/SitesField";
import UserFormScreen from "@/screens/admin/UserFormScreen";

export default function InviteUserScreen() {
  const { user: admin, site } = useSession();
  const { inviteUser } = useUserActions();
  const [confirmation, setConfirmation] = useState(null);
  const form = useForm({
    mode: "onChange",
    defaultValues: { email: "", displayName: "", role: "operator", siteIds: [site.id] },
  });

  async function sendInvitation(values) {
    try {
      const user = await inviteUser(values);
      setConfirmation(`Invitation sent to ${user.email}.`);
    } catch (error) {
      setServerErrors(form, error);
    }
  }

  return (
    <UserFormScreen
      control={form.control}
      submitLabel="Send invitation"
      onSubmit={form.handleSubmit(sendInvitation)}
      confirmation={confirmation}
    >
      <FormEmailField
        control={form.control}
        rules={{ required: "Enter their e-mail address" }}
        hint="They get a link to choose their password."
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("displayName")}
      />
      <NameField control={form.control} />
      <RoleField control={form.control} />
      <SitesField
        control={form.control}
        sites={admin.sites}
        rules={{ required: "Choose at least one site" }}
      />
    </UserFormScreen>
  );
}
