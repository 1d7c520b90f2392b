import credentials from "../credentials.json";

export const MAIN_SITE = "Rotterdam DC";
export const SECOND_SITE = "Auckland DC";
export const EMPTY_SITE = "Denver DC";

/** Returns the seeded {email, password} that has `role` and exactly the site names `sites`. */
export function findLogin({ role = "supervisor", sites = [MAIN_SITE] } = {}) {
  const user = credentials.users.find(
    (candidate) => candidate.role === role && candidate.sites.join() === sites.join(),
  );
  if (!user) throw new Error(`credentials.json has no ${role} with the sites [${sites}].`);
  return { email: user.email, password: user.password };
}
