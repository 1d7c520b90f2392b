import { useState } from "react";

import ActionBar from "@/components/ActionBar";
import Button from "@/components/Button";
import Notice from "@/components/Notice";
import Screen from "@/components/Screen";
import ScrollContent from "@/components/ScrollContent";
import StateMessage from "@/components/StateMessage";
import { usePendingAction } from "@/hooks/usePendingAction";
import { useSession } from "@/hooks/useSession";

export default function NoSiteScreen() {
  const { user, reloadUser, signOut } = useSession();
  const [notice, setNotice] = useState(null);
  const [isChecking, checkAccess] = usePendingAction(() =>
    reloadUser().then(
      () => setNotice({ tone: "info", message: "No site has been assigned yet." }),
      (error) => setNotice({ tone: "danger", message: error.message }),
    ),
  );

  return (
    <Screen>
      <ScrollContent>
        <StateMessage
          icon="lock-closed-outline"
          title="Ask your administrator for access"
          message={`${user.email} isn't assigned to a site, so there are no shipments to show.`}
        />
        {notice && <Notice {...notice} />}
      </ScrollContent>
      <ActionBar>
        <Button label="Check again" isLoading={isChecking} onPress={checkAccess} />
        <Button label="Sign out" variant="secondary" onPress={signOut} />
      </ActionBar>
    </Screen>
  );
}
