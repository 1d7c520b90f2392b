import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import path from "node:path";

import credentials from "../../dev/credentials.json";
import { DEV_DIRECTORY } from "../../dev/scripts/serverEnvironment.mjs";
import { MAIN_SITE } from "../../dev/testing/logins";

/** Posts to the ingest API as the WMS and the cameras of `site`. Times default to now. */
export function createFeed(serverUrl, site = MAIN_SITE) {
  async function postToIngest(route, source, { body, headers }) {
    const { key } = credentials.integrationKeys.find(
      (entry) => entry.site === site && entry.source === source,
    );
    const response = await fetch(`${serverUrl}/ingest/${route}`, {
      method: "POST",
      headers: { ...headers, Authorization: `Bearer ${key}` },
      body,
    });
    const result = await response.json();
    if (!response.ok || result.results?.some(({ status }) => status === "rejected")) {
      throw new Error(
        `POST /ingest/${route} answered ${response.status}: ${JSON.stringify(result)}`,
      );
    }
    return result.results?.[0] ?? result;
  }

  const postJson = (route, source, value) =>
    postToIngest(route, source, {
      body: JSON.stringify(value),
      headers: { "Content-Type": "application/json" },
    });

  return {
    postShipment: (shipment) =>
      postJson("shipments", "wms", { shipments: [{ at: new Date(), ...shipment }] }),

    postEvent: ({ source = "vision", ...event }) =>
      postJson("events", source, { events: [{ eventId: randomUUID(), at: new Date(), ...event }] }),

    /** `fileName` is a file in dev/media. `fields` holds `dock`, and `eventId` or `wmsShipmentId`. */
    async postEvidence({ fileName, ...fields }) {
      const body = new FormData();
      body.set("evidenceId", randomUUID());
      body.set("kind", fileName.endsWith(".mp4") ? "video" : "image");
      body.set("capturedAt", new Date().toISOString());
      Object.entries(fields).forEach(([name, value]) => body.set(name, value));
      const content = await readFile(path.join(DEV_DIRECTORY, "media", fileName));
      body.set("file", new File([content], fileName));
      return postToIngest("evidence", "vision", { body });
    },
  };
}
