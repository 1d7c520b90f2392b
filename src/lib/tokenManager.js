import { HttpError, serializeHttpError } from "@/lib/httpError";

const REFRESH_TOKEN_KEY = "refreshToken";

/**
 * Keeps the access token in memory and the refresh token in secure storage.
 * `requestTokens(refreshToken)` resolves to a new pair; `onRevoked` is called when it gets a 401.
 */
export function createTokenManager({ secureStorage, requestTokens, onRevoked }) {
  let tokens = {};
  let pendingRefresh = null;
  // Changes on every sign-in and sign-out, so that one user's request never gets another's token.
  let signInNumber = 0;

  function replaceSignIn(newTokens) {
    signInNumber += 1;
    pendingRefresh = null;
    tokens = newTokens;
  }

  function assertSignInNumber(expectedNumber) {
    if (expectedNumber !== signInNumber || !tokens.refreshToken) {
      throw new HttpError({ code: "cancelled", message: "You have been signed out." });
    }
  }

  async function refreshTokens() {
    const initialNumber = signInNumber;
    assertSignInNumber(initialNumber);
    const newTokens = await requestTokens(tokens.refreshToken).catch((error) => {
      if (error.status === 401 && initialNumber === signInNumber) onRevoked();
      throw new HttpError({ ...serializeHttpError(error), isRefreshFailure: true });
    });
    assertSignInNumber(initialNumber);
    tokens = newTokens;
    await secureStorage.setItem(REFRESH_TOKEN_KEY, newTokens.refreshToken);
    return newTokens.accessToken;
  }

  /** Resolves to a token newer than `rejectedToken`. Concurrent callers share one request. */
  async function refreshAccessToken(rejectedToken) {
    if (tokens.accessToken && tokens.accessToken !== rejectedToken) return tokens.accessToken;
    const refresh = (pendingRefresh ??= refreshTokens());
    try {
      return await refresh;
    } finally {
      if (pendingRefresh === refresh) pendingRefresh = null;
    }
  }

  return {
    assertSignInNumber,
    refreshAccessToken,
    getSignInNumber: () => signInNumber,
    getAccessToken: async () => tokens.accessToken ?? refreshAccessToken(),
    getRefreshToken: () => tokens.refreshToken,

    async restoreTokens() {
      tokens.refreshToken ??= await secureStorage.getItem(REFRESH_TOKEN_KEY);
    },

    async saveTokens(newTokens) {
      await secureStorage.setItem(REFRESH_TOKEN_KEY, newTokens.refreshToken);
      replaceSignIn(newTokens);
    },

    async clearTokens() {
      replaceSignIn({});
      await secureStorage.removeItem(REFRESH_TOKEN_KEY);
    },
  };
}
