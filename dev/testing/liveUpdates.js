import { act, waitFor } from "@testing-library/react-native";

import { selectSubscribedAt } from "@/store/socketSlice";

import { buildWrongLoad } from "../fakeApi/loadCheckRecords";

function getIds(records = []) {
  return records.map(({ id }) => id);
}

function waitUntilSubscribed({ store }) {
  return waitFor(() => expect(selectSubscribedAt(store.getState())).not.toBeNull());
}

/** Sends the socket message with which the server reports changes to the given records. */
export async function publishChanges(
  app,
  { shipments, assets, damageReports, isTruncated, messageCount = 1 },
) {
  const { records, socketServer } = app.fakeApi;
  const message = {
    type: "records_changed",
    siteId: records.sites[0].id,
    shipmentIds: getIds(shipments),
    assetIds: getIds(assets),
    damageReportIds: getIds(damageReports),
    isTruncated,
  };
  await waitUntilSubscribed(app);
  await act(async () => Array(messageCount).fill(message).forEach(socketServer.publishMessage));
}

export async function disconnectSocket(app) {
  await waitUntilSubscribed(app);
  await act(async () => app.fakeApi.socketServer.closeSockets());
}

/** Puts a pallet on SH-1042's truck at D3: by default LPN0004, which belongs to SH-1043. */
export function addWrongLoad({ records }, fields) {
  const [shipment] = records.shipments;
  const asset = records.assets.find(({ wmsId }) => wmsId === "LPN0004");
  records.wrongLoads.push(buildWrongLoad({ shipment, asset, ...fields }));
  shipment.hasDiscrepancy = true;
}

/** Loads the last of SH-1042's three pallets. */
export function finishLoading({ records }) {
  Object.assign(records.shipments[0], { status: "loaded", loadedAssetCount: 3 });
  Object.assign(records.assets[2], { status: "loaded", movementStatus: "loaded" });
}
