import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";

import ConfirmDialog from "@/components/ConfirmDialog";

/** Asks before the screen that renders it is left while `hasChanges` is true. */
export default function DiscardChangesDialog({
  hasChanges,
  title = "Discard changes?",
  message = "What you entered here will be lost.",
  onDiscard,
}) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title={title}
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => {
        setBlockedAction(null);
        onDiscard?.();
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
