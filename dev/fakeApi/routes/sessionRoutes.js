import credentials from "../../credentials.json";
import { RouteError } from "../routeHelpers";

// The refresh token holds no state, so that a sign-in survives a reload of the fake API.
const getRefreshToken = (user) => `refresh-${user.id}`;

function issueTokens(user, { accessTokens }) {
  const accessToken = `access-${accessTokens.length + 1}`;
  accessTokens.push({ value: accessToken, userId: user.id, isValid: true });
  return { accessToken, refreshToken: getRefreshToken(user) };
}

export const sessionRoutes = [
  {
    method: "POST",
    path: "/auth/login",
    isPublic: true,
    sampleRequest: () => ({ body: credentials.users[0] }),
    handle({ body, records }) {
      const user = records.users.find(({ email }) => email === body.email.toLowerCase());
      const isSeededPassword = credentials.users.some(({ password }) => password === body.password);
      if (!user?.active || !isSeededPassword) {
        throw new RouteError(401, "invalid_credentials", "The e-mail or password is incorrect.");
      }
      return issueTokens(user, records);
    },
  },
  {
    method: "POST",
    path: "/auth/refresh",
    isPublic: true,
    sampleRequest: ({ users }) => ({ body: { refreshToken: getRefreshToken(users[0]) } }),
    handle({ body, records }) {
      const user = records.users.find(
        (candidate) => getRefreshToken(candidate) === body.refreshToken,
      );
      if (!user?.active) throw new RouteError(401, "invalid_token", "The sign-in has ended.");
      return issueTokens(user, records);
    },
  },
  { method: "POST", path: "/auth/logout", isPublic: true, status: 204, handle() {} },
  {
    method: "GET",
    path: "/me",
    handle: ({ user, records }) => ({
      ...user,
      sites: records.sites.filter((site) => user.siteIds.includes(site.id)),
    }),
  },
];
