import { RouteError } from "./routeHelpers";
import { ROUTES } from "./routes";

function matchPath(template, path) {
  const pattern = template.replaceAll(".", "\\.").replace(/\{(\w+)\}/g, "(?<$1>[^/]+)");
  const match = new RegExp(`^${pattern}$`).exec(path);
  if (!match) return null;
  const entries = Object.entries(match.groups ?? {});
  return Object.fromEntries(entries.map(([name, value]) => [name, decodeURIComponent(value)]));
}

function runRoute(request) {
  const { method, path, user } = request;
  const route = ROUTES.find(
    (candidate) => candidate.method === method && matchPath(candidate.path, path),
  );
  if (!route) throw new RouteError(404, "not_found", "Not found.");
  if (!route.isPublic && !user) {
    throw new RouteError(401, "not_authenticated", "The access token is missing or has expired.");
  }
  if (route.roles && !route.roles.includes(user.role)) {
    throw new RouteError(403, "permission_denied", "Your role does not allow this.");
  }
  const body = route.handle({ ...request, params: matchPath(route.path, path) });
  return { status: route.status ?? 200, body };
}

/** Answers a request ({method, path, query, body, user, records}) with {status, body}. */
export function routeRequest(request) {
  try {
    return runRoute(request);
  } catch (error) {
    if (!(error instanceof RouteError)) throw error;
    return { status: error.status, body: error.body };
  }
}
