/** Returns a function that downloads an API path into a file store with the bearer token. */
export function createFileDownloader({ apiUrl, tokenManager }) {
  return async function downloadFile(apiPath, fileStore, path, options = {}) {
    const downloadWithToken = (accessToken) =>
      fileStore.downloadFile(apiUrl + apiPath, path, {
        ...options,
        headers: { Authorization: `Bearer ${accessToken}` },
      });

    const signInNumber = tokenManager.getSignInNumber();
    const accessToken = await tokenManager.getAccessToken();
    try {
      await downloadWithToken(accessToken);
    } catch (error) {
      if (options.signal?.aborted) throw error;
      // A native download error has no status field, so any failure may be an expired token.
      tokenManager.assertSignInNumber(signInNumber);
      await downloadWithToken(await tokenManager.refreshAccessToken(accessToken));
    }

    // A download that outlives its sign-in must leave nothing for the phone's next user.
    if (signInNumber !== tokenManager.getSignInNumber()) await fileStore.remove(path);
    tokenManager.assertSignInNumber(signInNumber);
  };
}
