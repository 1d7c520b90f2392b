import { MEDIA_CACHE_MAX_BYTES } from "@/config";
import { createFileDownloader } from "@/lib/fileDownloader";
import { createHttpClient } from "@/lib/httpClient";
import { createTokenManager } from "@/lib/tokenManager";
import { createMediaCache } from "@/offline/mediaCache";
import { endSession } from "@/runtime/sessionThunks";
import { requestTokenRefresh } from "@/services/sessionRequests";
import { serverConnectionFailed, serverResponded } from "@/store/connectionSlice";
import { createStore } from "@/store/createStore";

/** Builds the app's long-lived objects on the adapters that the entry point hands in. */
export function createDependencies({ apiUrl, device, httpAdapter }) {
  const tokenManager = createTokenManager({
    secureStorage: device.secureStorage,
    requestTokens: (refreshToken) => requestTokenRefresh(httpClient, refreshToken),
    onRevoked: () => store.dispatch(endSession({ wasRevoked: true })),
  });
  const httpClient = createHttpClient({
    apiUrl,
    httpAdapter,
    tokenManager,
    onReachabilityChange: (isReachable) =>
      store.dispatch(isReachable ? serverResponded(Date.now()) : serverConnectionFailed()),
  });
  const downloadFile = createFileDownloader({ apiUrl, tokenManager });
  const mediaCache = createMediaCache({
    fileStore: device.cacheFiles,
    downloadFile,
    maxBytes: MEDIA_CACHE_MAX_BYTES,
  });

  const thunkDependencies = { apiUrl, device, httpClient, tokenManager, downloadFile, mediaCache };
  const { store, persistor, rehydration } = createStore(thunkDependencies);
  return { ...thunkDependencies, store, persistor, rehydration };
}
