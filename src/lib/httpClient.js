import { create as createAxios } from "axios";

import { REQUEST_TIMEOUT_MS } from "@/config";
import { HttpError, isConnectionFailure, normalizeHttpError } from "@/lib/httpError";

/**
 * Creates the axios instance for the API. It rejects with an HttpError. A request carries the
 * bearer token unless its config has `isPublic: true`, and is sent once more after a 401.
 */
export function createHttpClient({ apiUrl, httpAdapter, tokenManager, onReachabilityChange }) {
  const httpClient = createAxios({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
  });

  async function authorizeRequest(config) {
    if (config.isPublic) return config;
    config.signInNumber ??= tokenManager.getSignInNumber();
    config.accessToken = await tokenManager.getAccessToken();
    tokenManager.assertSignInNumber(config.signInNumber);
    config.headers.Authorization = `Bearer ${config.accessToken}`;
    return config;
  }

  function handleResponse(response) {
    // A Wi-Fi login page answers any request with 200 and HTML.
    const isFromApi = response.status === 204 || typeof response.data === "object";
    onReachabilityChange(isFromApi);
    if (!isFromApi) throw new HttpError({ code: "invalid_response" });
    return response;
  }

  async function handleFailure(failure) {
    if (failure instanceof HttpError) throw failure;
    const error = normalizeHttpError(failure);
    if (isConnectionFailure(error)) onReachabilityChange(false);

    const { config } = failure;
    if (error.status !== 401 || config.isPublic || config.isRetry) throw error;
    tokenManager.assertSignInNumber(config.signInNumber);
    await tokenManager.refreshAccessToken(config.accessToken);
    return httpClient.request({ ...config, isRetry: true });
  }

  httpClient.interceptors.request.use(authorizeRequest);
  httpClient.interceptors.response.use(handleResponse, handleFailure);
  return httpClient;
}
