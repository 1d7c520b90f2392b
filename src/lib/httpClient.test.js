import { signIn, signOut } from "@/runtime/sessionThunks";
import { selectUser } from "@/store/sessionSlice";

import { createFakeApi } from "../../dev/fakeApi/createFakeApi";
import { createTestDependencies } from "../../dev/testing/createTestDependencies";
import { findLogin } from "../../dev/testing/logins";
import { listRequests } from "../../dev/testing/queries";

async function createAppWithExpiredToken(options) {
  const app = await createTestDependencies(options);
  app.fakeApi.expireAccessTokens();
  return app;
}

/** Creates an app in which the operator takes over while the request to `path` is in flight. */
async function createAppThatSwitchesUserDuring(path) {
  const fakeApi = createFakeApi();
  async function sendRequest(config) {
    if (config.url === path) {
      await app.store.dispatch(signOut());
      await app.store.dispatch(signIn(findLogin({ role: "operator" })));
    }
    return fakeApi.adapter(config);
  }
  const app = await createAppWithExpiredToken({ fakeApi: { ...fakeApi, adapter: sendRequest } });
  return app;
}

describe("token refresh", () => {
  it("refreshes once when five requests get 401 together", async () => {
    const app = await createAppWithExpiredToken();

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => app.httpClient.get("/shipments")),
    );

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);
    expect(listRequests(app, "/auth/refresh")).toHaveLength(1);
  });

  it("repeats a request with its original body", async () => {
    const app = await createAppWithExpiredToken({ role: "admin" });
    const body = { siteId: app.fakeApi.records.sites[0].id, label: "Frost" };

    await app.httpClient.post("/damage-types", body);

    expect(listRequests(app, "/damage-types").map((request) => request.body)).toEqual([body, body]);
  });

  it("repeats a request only once", async () => {
    const app = await createTestDependencies();
    app.fakeApi.failRequests({ path: "/shipments", status: 401 });

    await expect(app.httpClient.get("/shipments")).rejects.toMatchObject({ status: 401 });

    expect(listRequests(app, "/shipments")).toHaveLength(2);
  });

  it.each([
    ["times out", { isTimeout: true }],
    ["gets 502", { status: 502 }],
    ["gets a Wi-Fi login page", { status: 200, body: "<html></html>" }],
  ])("stays signed in when the refresh %s", async (_description, failure) => {
    const app = await createAppWithExpiredToken();
    app.fakeApi.failRequests({ path: "/auth/refresh", count: 1, ...failure });

    await expect(app.httpClient.get("/me")).rejects.toMatchObject({ isRefreshFailure: true });

    await expect(app.httpClient.get("/me")).resolves.toMatchObject({ status: 200 });
  });

  it("does not repeat a request under the next user's name", async () => {
    const app = await createAppThatSwitchesUserDuring("/shipments");

    await expect(app.httpClient.get("/shipments")).rejects.toMatchObject({ code: "cancelled" });

    expect(listRequests(app, "/shipments")).toHaveLength(1);
  });

  it("discards a refresh that completes after the next user has signed in", async () => {
    const app = await createAppThatSwitchesUserDuring("/auth/refresh");

    await expect(app.httpClient.get("/shipments")).rejects.toMatchObject({ code: "cancelled" });

    await expect(app.httpClient.get("/me")).resolves.toMatchObject({ data: { role: "operator" } });
  });

  it("does not sign the next user out for the previous user's refused refresh", async () => {
    const app = await createAppThatSwitchesUserDuring("/auth/refresh");
    app.fakeApi.switches.refreshErrorStatus = 401;

    await expect(app.httpClient.get("/shipments")).rejects.toMatchObject({ status: 401 });

    expect(selectUser(app.store.getState()).role).toBe("operator");
  });
});

describe("errors", () => {
  async function getError(failure) {
    const { fakeApi, httpClient } = await createTestDependencies();
    fakeApi.failRequests({ path: "/shipments", ...failure });
    return httpClient.get("/shipments").catch((error) => error);
  }

  it("treats a 200 with HTML as no response", async () => {
    const error = await getError({ status: 200, body: "<html>Guest Wi-Fi</html>" });

    expect(error).toMatchObject({ status: null, code: "invalid_response" });
  });

  it("passes on a refusal's message and fields", async () => {
    const body = { code: "validation_failed", message: "Too long.", fields: { q: ["Too long."] } };

    expect(await getError({ status: 422, body })).toMatchObject({ status: 422, ...body });
  });

  it("replaces a proxy's error page with a readable message", async () => {
    const error = await getError({ status: 502, body: "<html>Bad Gateway</html>" });

    expect(error.message).toBe("The server couldn't handle that. Try again in a moment.");
  });
});
