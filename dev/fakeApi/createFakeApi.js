import { AxiosError } from "axios";

import { createFakeSocketServer } from "./createFakeSocketServer";
import { createSeedRecords } from "./createSeedRecords";
import { routeRequest } from "./routeRequest";

export const FAKE_API_URL = "https://api.docktally.invalid";

const INJECTED_ERROR_BODY = {
  code: "injected_failure",
  message: "The server refused the request.",
};

/** An in-memory stand-in for the server: an axios adapter with switches for failures. */
export function createFakeApi() {
  const records = createSeedRecords();
  const requests = [];
  const switches = {
    latencyMs: 0,
    isOffline: false,
    isSocketRefused: false,
    refreshErrorStatus: null,
  };
  const failures = new Set();

  function findUser(headers) {
    const token = records.accessTokens.find(
      ({ value }) => headers?.Authorization === `Bearer ${value}`,
    );
    return token?.isValid
      ? records.users.find(({ id, active }) => active && id === token.userId)
      : undefined;
  }

  function takeFailure({ method, path }) {
    if (path === "/auth/refresh" && switches.refreshErrorStatus) {
      return { status: switches.refreshErrorStatus };
    }
    const failure = [...failures].find(
      (rule) =>
        method === (rule.method ?? method) &&
        (rule.path instanceof RegExp ? rule.path.test(path) : rule.path === path),
    );
    if (failure) failure.count -= 1;
    if (failure?.count === 0) failures.delete(failure);
    return failure ?? {};
  }

  async function sendRequest({ method, url, params = {}, body, headers }) {
    if (switches.latencyMs) await new Promise((resolve) => setTimeout(resolve, switches.latencyMs));
    if (switches.isOffline) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);

    const presentParams = Object.entries(params).filter(([, value]) => (value ?? null) !== null);
    const query = Object.fromEntries(presentParams.map(([name, value]) => [name, String(value)]));
    const request = { method, path: url.replace(FAKE_API_URL, ""), query, body };
    const user = findUser(headers);
    requests.push({ ...request, userId: user?.id });

    const failure = takeFailure(request);
    if (failure.isTimeout) throw new AxiosError("Timeout", AxiosError.ECONNABORTED);
    if (failure.status)
      return { status: failure.status, body: failure.body ?? INJECTED_ERROR_BODY };
    const response = routeRequest({ ...request, user, records });
    if (failure.isResponseLost) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
    return response;
  }

  return {
    records,
    requests,
    switches,
    socketServer: createFakeSocketServer({ findUser, switches }),

    async adapter(config) {
      const { status, body } = await sendRequest({
        ...config,
        method: config.method.toUpperCase(),
        body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
      });
      const data = typeof body === "string" ? body : (JSON.stringify(body) ?? "");
      const response = { status, data, headers: {}, config };
      if (config.validateStatus(status)) return response;
      throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    },

    /** Requests a media or document route, and resolves to the name of its sample file. */
    async requestFile(url, headers) {
      const { status, body } = await sendRequest({ method: "GET", url, headers });
      if (status !== 200) throw new Error(`GET ${url} answered ${status}.`);
      return body;
    },

    /**
     * Fails `count` requests (by default all) that match `method` and `path`: with `status` and
     * `body`, with `isTimeout`, or after the route has run with `isResponseLost`.
     * Returns the function that removes the rule.
     */
    failRequests(rule) {
      const failure = { count: Infinity, ...rule };
      failures.add(failure);
      return () => failures.delete(failure);
    },

    expireAccessTokens() {
      for (const token of records.accessTokens) token.isValid = false;
    },
  };
}
