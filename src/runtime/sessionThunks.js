import { api } from "@/services/api";
import { requestCurrentUser, requestLogin, requestLogout } from "@/services/sessionRequests";
import { selectUser, sessionEnded, sessionRestored, userLoaded } from "@/store/sessionSlice";

function clearCaches() {
  return (dispatch, _getState, { device }) => {
    dispatch(api.util.resetApiState());
    return device.cacheFiles.remove("");
  };
}

/** Reads the user's current name, role and sites from the server. */
export function loadUser() {
  return async (dispatch, getState, { httpClient, tokenManager }) => {
    const signInNumber = tokenManager.getSignInNumber();
    const user = await requestCurrentUser(httpClient);
    tokenManager.assertSignInNumber(signInNumber);

    const previousSiteIds = selectUser(getState())?.siteIds ?? [];
    dispatch(userLoaded(user));
    const hasLostSite = previousSiteIds.some((siteId) => !user.siteIds.includes(siteId));
    if (hasLostSite) await dispatch(clearCaches());
  };
}

export function signIn(credentials) {
  return async (dispatch, _getState, { httpClient, tokenManager }) => {
    await tokenManager.saveTokens(await requestLogin(httpClient, credentials));
    await dispatch(loadUser());
  };
}

/** Clears tokens, cached data and cached media. Unsent damage reports stay in the document files. */
export function endSession({ wasRevoked = false } = {}) {
  return async (dispatch, _getState, { tokenManager }) => {
    dispatch(sessionEnded({ wasRevoked }));
    await Promise.all([tokenManager.clearTokens(), dispatch(clearCaches())]);
  };
}

export function signOut() {
  return async (dispatch, _getState, { httpClient, tokenManager }) => {
    // Sign-out works offline too; the unrevoked token is then deleted here and expires by itself.
    requestLogout(httpClient, tokenManager.getRefreshToken()).catch(() => {});
    await dispatch(endSession());
  };
}

/** Resumes the stored sign-in without a request, so that the app also starts offline. */
export function restoreSession() {
  return async (dispatch, getState, { tokenManager }) => {
    // Secure storage is unreadable after its key is invalidated; the user then signs in again.
    await tokenManager.restoreTokens().catch(() => {});
    const isSignedIn = tokenManager.getRefreshToken() && selectUser(getState());
    await dispatch(isSignedIn ? sessionRestored() : endSession());
  };
}
