import { useState } from "react";

import Button from "@/components/Button";
import ConfirmDialog from "@/components/ConfirmDialog";
import { formatCount } from "@/domain/text";
import { useSession } from "@/hooks/useSession";
import { useUploadQueue } from "@/hooks/useUploadQueue";

const DEFAULT_MESSAGE =
  "Shipments and videos saved on this phone are removed. You need a connection to sign in again.";

function describeUnsentReports(reportCount) {
  return `You have ${formatCount(reportCount, "unsent damage report")}. Unsent reports stay on this phone and are sent only when you sign in on it again.`;
}

export default function SignOutButton() {
  const { signOut } = useSession();
  const { jobs } = useUploadQueue();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Sign out"
        variant="danger"
        icon="log-out-outline"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Sign out?"
        message={jobs.length > 0 ? describeUnsentReports(jobs.length) : DEFAULT_MESSAGE}
        confirmLabel="Yes, sign out"
        isDestructive
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
