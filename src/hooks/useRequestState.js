import { useState } from "react";

/** Returns `[{isPending, isSuccess, error}, sendRequest]` for a request that no form tracks. */
export function useRequestState(request) {
  const [state, setState] = useState({});

  async function sendRequest(...requestArguments) {
    setState({ isPending: true });
    try {
      await request(...requestArguments);
      setState({ isSuccess: true });
    } catch (error) {
      setState({ error });
    }
  }

  return [state, sendRequest];
}
