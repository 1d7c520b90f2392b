import { useDependencies } from "@/hooks/useDependencies";
import { requestPasswordChange, requestPasswordReset } from "@/services/sessionRequests";

export function usePasswordActions() {
  const { httpClient } = useDependencies();
  return {
    sendResetLink: (email) => requestPasswordReset(httpClient, email),
    changePassword: (passwords) => requestPasswordChange(httpClient, passwords),
  };
}
