import { useState } from "react";

/** Returns `[isPending, runAction]` for an async `action`. */
export function usePendingAction(action) {
  const [isPending, setIsPending] = useState(false);

  async function runAction() {
    setIsPending(true);
    try {
      await action();
    } finally {
      setIsPending(false);
    }
  }

  return [isPending, runAction];
}
