import credentials from "../credentials.json";
import { buildId, buildUser } from "./recordBuilders";

const TIME_ZONES_BY_SITE = {
  "Rotterdam DC": "Europe/Amsterdam",
  "Auckland DC": "Pacific/Auckland",
  "Denver DC": "America/Denver",
};

const NAMES_BY_ROLE = { operator: "Omar Haddad", supervisor: "Sanne de Vries", admin: "Ana Costa" };

export function createAccountRecords() {
  return {
    accessTokens: [],
    sites: Object.entries(TIME_ZONES_BY_SITE).map(([name, timezone]) => ({
      id: buildId("site", name),
      name,
      timezone,
    })),
    users: credentials.users.map(({ email, role, sites }) =>
      buildUser({
        email,
        role,
        displayName: NAMES_BY_ROLE[role],
        siteIds: sites.map((name) => buildId("site", name)),
      }),
    ),
  };
}
