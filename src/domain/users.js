export const ROLE_OPTIONS = [
  { value: "operator", label: "Operator", detail: "Scans pallets and reports damage" },
  { value: "supervisor", label: "Supervisor", detail: "Also checks loads and resolves reports" },
  { value: "admin", label: "Admin", detail: "Also manages users and damage types" },
];

/** Returns "active", "invited" (no password yet) or "deactivated". */
export function getUserStatus({ active, hasPassword }) {
  if (!active) return "deactivated";
  return hasPassword ? "active" : "invited";
}

/** From a user that they cannot edit, an admin can only remove their own sites. */
export function canEditUser(admin, user) {
  return user.siteIds.every((siteId) => admin.siteIds.includes(siteId));
}

/** Returns the admin's sites that `siteIds` contains. */
export function getSharedSites(admin, siteIds) {
  return admin.sites.filter((site) => siteIds.includes(site.id));
}

/** Returns the `values` that differ from `user`, so a save keeps another admin's edits. */
export function getUserChanges(user, values) {
  const isChanged = ([name, value]) => JSON.stringify(value) !== JSON.stringify(user[name]);
  return Object.fromEntries(Object.entries(values).filter(isChanged));
}

/** Names what saving `editedUser` takes away that the admin cannot edit back, or returns null. */
export function getAccessLoss(admin, editedUser) {
  const sharedSiteCount = getSharedSites(admin, editedUser.siteIds).length;
  if (editedUser.id !== admin.id) return sharedSiteCount === 0 ? "allSharedSites" : null;
  return editedUser.role !== "admin" || sharedSiteCount < admin.sites.length ? "ownAccess" : null;
}

/** Returns the first letters of the first and the last word: "NO" for "Nadia de Oliveira". */
export function getInitials(displayName) {
  const [firstLetter, ...otherLetters] = displayName.split(/\s+/).map((word) => [...word][0]);
  return [firstLetter, otherLetters.at(-1)].join("").toUpperCase();
}
