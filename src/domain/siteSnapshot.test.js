import { buildAsset, buildShipment, getPastInstant } from "../../dev/fakeApi/recordBuilders";
import { mergeRecords, searchSnapshotAssets, searchSnapshotShipments } from "./siteSnapshot";

const siteId = "site";
const snapshot = {
  shipments: [
    buildShipment({
      siteId,
      number: "SH-1042",
      status: "loading",
      truckPlate: "AB-123 CD",
      orderReference: "PO-77310",
      dock: "D2",
      isAtDock: true,
      updatedAt: "2027-01-07T10:00:00Z",
      assets: [
        buildAsset({ siteId, wmsId: "LPN0001", markerCode: "395201230000010424", sku: "A-100" }),
      ],
    }),
    buildShipment({
      siteId,
      number: "SH-1043",
      status: "loaded",
      dock: "D10",
      isAtDock: true,
      updatedAt: "2027-01-08T10:00:00Z",
      assets: [buildAsset({ siteId, wmsId: "LPN0002", sku: "B-220" })],
    }),
    buildShipment({ siteId, number: "SH-1044", updatedAt: "2027-01-09T10:00:00Z", assets: [] }),
  ],
};

it.each([
  [{}, ["SH-1044", "SH-1043", "SH-1042"]],
  [{ q: "1042" }, ["SH-1042"]],
  [{ q: "ab123cd" }, ["SH-1042"]],
  [{ q: "po-773" }, ["SH-1042"]],
  [{ q: "lpn0002" }, ["SH-1043"]],
  [{ q: "%" }, []],
  [{ status: "loaded" }, ["SH-1043"]],
  [{ atDock: true }, ["SH-1042", "SH-1043"]],
  [{ dateFrom: "2027-01-08", dateTo: "2027-01-08" }, ["SH-1043"]],
])("searches shipments by %j", (filters, expectedNumbers) => {
  const shipments = searchSnapshotShipments(snapshot, filters);

  expect(shipments.map(({ number }) => number)).toEqual(expectedNumbers);
});

it.each(["lpn0001", "a-100", "(00)395201230000010424"])("searches assets by %s", (q) => {
  expect(searchSnapshotAssets(snapshot, { q })).toMatchObject([{ wmsId: "LPN0001" }]);
});

it("merges two lists into the newer copy of each record", () => {
  const [earlier, later] = [getPastInstant(10), getPastInstant(5)];
  const cachedRecords = [
    { id: "a", updatedAt: earlier },
    { id: "b", updatedAt: later },
  ];
  const snapshotRecords = [
    { id: "c", updatedAt: later },
    { id: "b", updatedAt: earlier },
    { id: "a", updatedAt: later },
  ];

  expect(mergeRecords(cachedRecords, snapshotRecords)).toEqual(
    ["a", "b", "c"].map((id) => ({ id, updatedAt: later })),
  );
});
