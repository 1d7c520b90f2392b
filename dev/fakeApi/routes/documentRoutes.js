import { findInScope } from "../routeHelpers";

/** Every shipment gets the same sample, which the real server made from the development seed. */
function createDocumentRoute(fileName, roles) {
  return {
    method: "GET",
    path: `/shipments/{id}/${fileName}`,
    isFile: true,
    roles,
    handle(request) {
      findInScope(request.records.shipments, request);
      return fileName;
    },
  };
}

export const documentRoutes = [
  createDocumentRoute("proof.pdf", ["supervisor", "admin"]),
  createDocumentRoute("proof.zip", ["supervisor", "admin"]),
  createDocumentRoute("labels.pdf"),
];
