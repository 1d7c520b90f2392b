import { assetRoutes } from "./assetRoutes";
import { damageReportRoutes } from "./damageReportRoutes";
import { damageTypeRoutes } from "./damageTypeRoutes";
import { documentRoutes } from "./documentRoutes";
import { evidenceRoutes } from "./evidenceRoutes";
import { loadCheckRoutes } from "./loadCheckRoutes";
import { scanRoutes } from "./scanRoutes";
import { sessionRoutes } from "./sessionRoutes";
import { shipmentRoutes } from "./shipmentRoutes";
import { userRoutes } from "./userRoutes";

/**
 * A route is {method, path, handle} with an optional `status`, `isPublic` and `roles`. A route with
 * `isFile` returns the name of a sample file. `sampleRequest(records)` gives the `params`, `query`
 * and `body` with which the contract test calls it.
 */
export const ROUTES = [
  ...assetRoutes,
  ...damageReportRoutes,
  ...damageTypeRoutes,
  ...documentRoutes,
  ...evidenceRoutes,
  ...loadCheckRoutes,
  ...scanRoutes,
  ...sessionRoutes,
  ...shipmentRoutes,
  ...userRoutes,
];
