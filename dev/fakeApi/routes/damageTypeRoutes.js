import { buildDamageType } from "../createDamageRecords";
import { filterBySite, findInScope, paginateRows } from "../routeHelpers";

export const damageTypeRoutes = [
  {
    method: "GET",
    path: "/damage-types",
    handle(request) {
      const { active } = request.query;
      const damageTypes = filterBySite(request.records.damageTypes, request)
        .filter((damageType) => !active || String(damageType.active) === active)
        .sort((first, second) => first.label.localeCompare(second.label));
      return paginateRows(damageTypes, request.query);
    },
  },
  {
    method: "POST",
    path: "/damage-types",
    status: 201,
    roles: ["admin"],
    sampleRequest: ({ sites }) => ({ body: { siteId: sites[0].id, label: "Mould" } }),
    handle({ body, records }) {
      records.damageTypes.push(buildDamageType(body));
      return records.damageTypes.at(-1);
    },
  },
  {
    method: "PATCH",
    path: "/damage-types/{id}",
    roles: ["admin"],
    sampleRequest: ({ damageTypes }) => ({
      params: { id: damageTypes[0].id },
      body: { active: false },
    }),
    handle: (request) =>
      Object.assign(findInScope(request.records.damageTypes, request), request.body),
  },
];
