import { readFileSync } from "node:fs";
import path from "node:path";

import Ajv from "ajv";
import addFormats from "ajv-formats";
import { parse as parseYaml } from "yaml";

import { createSeedRecords } from "./createSeedRecords";
import { ROUTES } from "./routes";

/** Converts OpenAPI 3.0's `nullable` to JSON Schema, and forbids undeclared properties. */
function toStrictSchema(_key, value) {
  if (value?.type === "object" && value.properties) value.additionalProperties ??= false;
  if (value?.nullable !== true) return value;
  const { nullable, ...schema } = value;
  return { anyOf: [{ type: "null" }, schema] };
}

const openApiText = readFileSync(path.join(__dirname, "../../server/openapi.yaml"), "utf8");
const { paths, components } = parseYaml(openApiText, toStrictSchema);
const ajv = addFormats(new Ajv({ allErrors: true, strict: false }));

const getResponse = (route) =>
  paths[route.path]?.[route.method.toLowerCase()]?.responses[route.status ?? 200];

function sendSampleRequest(route) {
  const records = createSeedRecords();
  const user = records.users.find(({ role }) => role === "admin");
  const request = { params: {}, query: {}, user, records, ...route.sampleRequest?.(records) };
  return JSON.parse(JSON.stringify(route.handle(request)));
}

it.each(ROUTES)("$method $path is an operation of the server", (route) => {
  expect(getResponse(route)).toBeDefined();
});

it.each(ROUTES.filter((route) => !route.isFile && route.status !== 204))(
  "$method $path answers with the server's schema",
  (route) => {
    const { schema } = getResponse(route).content["application/json"];
    const validateBody = ajv.compile({ ...schema, components });
    const body = sendSampleRequest(route);

    validateBody(body);

    expect(validateBody.errors).toBeNull();
    // An empty page would match any row schema.
    expect(body.results).not.toEqual([]);
  },
);
