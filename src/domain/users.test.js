import { canEditUser, getAccessLoss, getInitials, getUserStatus } from "@/domain/users";

describe("getUserStatus", () => {
  it.each([
    [{ active: true, hasPassword: true }, "active"],
    [{ active: true, hasPassword: false }, "invited"],
    [{ active: false, hasPassword: false }, "deactivated"],
  ])("maps %j to %s", (user, expected) => {
    expect(getUserStatus(user)).toBe(expected);
  });
});

describe("canEditUser", () => {
  it("allows a user whose sites are all the admin's", () => {
    expect(canEditUser({ siteIds: ["a", "b"] }, { siteIds: ["a"] })).toBe(true);
  });

  it("refuses a user who also has another site", () => {
    expect(canEditUser({ siteIds: ["a"] }, { siteIds: ["a", "b"] })).toBe(false);
  });
});

describe("getAccessLoss", () => {
  const admin = { id: "admin", sites: [{ id: "a" }, { id: "b" }] };

  it.each([
    [{ id: "other", role: "operator", siteIds: ["a"] }, null],
    [{ id: "other", role: "operator", siteIds: ["c"] }, "allSharedSites"],
    [{ id: "admin", role: "admin", siteIds: ["a", "b"] }, null],
    [{ id: "admin", role: "admin", siteIds: ["a"] }, "ownAccess"],
    [{ id: "admin", role: "operator", siteIds: ["a", "b"] }, "ownAccess"],
  ])("maps %j to %s", (editedUser, expected) => {
    expect(getAccessLoss(admin, editedUser)).toBe(expected);
  });
});

describe("getInitials", () => {
  it.each([
    ["Nadia de Oliveira", "NO"],
    ["łukasz", "Ł"],
    ["𠮷田 花子", "𠮷花"],
  ])("maps %s to %s", (displayName, expected) => {
    expect(getInitials(displayName)).toBe(expected);
  });
});
