// These requests bypass RTK Query, which would keep their passwords and tokens in the store.

async function postWithoutToken(httpClient, url, body) {
  const response = await httpClient.post(url, body, { isPublic: true });
  return response.data;
}

export function requestLogin(httpClient, { email, password }) {
  return postWithoutToken(httpClient, "/auth/login", { email, password });
}

export function requestTokenRefresh(httpClient, refreshToken) {
  return postWithoutToken(httpClient, "/auth/refresh", { refreshToken });
}

export function requestLogout(httpClient, refreshToken) {
  return postWithoutToken(httpClient, "/auth/logout", { refreshToken });
}

export async function requestCurrentUser(httpClient) {
  const response = await httpClient.get("/me");
  return response.data;
}

export function requestPasswordReset(httpClient, email) {
  return postWithoutToken(httpClient, "/auth/password-reset", { email });
}

export async function requestPasswordChange(httpClient, { currentPassword, newPassword }) {
  await httpClient.post("/auth/password", { currentPassword, newPassword });
}
