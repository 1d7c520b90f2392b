import { buildUser } from "../recordBuilders";
import { matchesSearch, paginateRows, RouteError } from "../routeHelpers";

const roles = ["admin"];

function listUsersInScope({ user: admin, records }) {
  return records.users.filter((user) => user.siteIds.some((id) => admin.siteIds.includes(id)));
}

function findUser(request) {
  const user = listUsersInScope(request).find(({ id }) => id === request.params.id);
  if (!user) throw new RouteError(404, "not_found", "Not found.");
  return user;
}

const getSampleUserRequest = ({ users }) => ({ params: { id: users[0].id } });

export const userRoutes = [
  {
    method: "GET",
    path: "/users",
    roles,
    handle(request) {
      const users = listUsersInScope(request)
        .filter((user) => matchesSearch(request.query.q, [user.displayName, user.email]))
        .sort((first, second) => first.displayName.localeCompare(second.displayName));
      return paginateRows(users, request.query);
    },
  },
  {
    method: "POST",
    path: "/users",
    roles,
    status: 201,
    sampleRequest: () => ({ body: { email: "nadia@example.com" } }),
    handle({ body, records }) {
      const email = body.email.trim().toLowerCase();
      if (records.users.some((user) => user.email === email)) {
        throw new RouteError(409, "email_taken", "This person is already a user.");
      }
      const user = buildUser({ ...body, email, hasPassword: false });
      records.users.push(user);
      return user;
    },
  },
  {
    method: "GET",
    path: "/users/{id}",
    roles,
    sampleRequest: getSampleUserRequest,
    handle: findUser,
  },
  {
    method: "PATCH",
    path: "/users/{id}",
    roles,
    sampleRequest: getSampleUserRequest,
    handle: (request) => Object.assign(findUser(request), request.body),
  },
  {
    method: "POST",
    path: "/users/{id}/invitation",
    roles,
    status: 204,
    sampleRequest: getSampleUserRequest,
    handle(request) {
      findUser(request);
    },
  },
  { method: "POST", path: "/auth/password-reset", isPublic: true, status: 204, handle() {} },
  { method: "POST", path: "/auth/password", status: 204, handle() {} },
];
