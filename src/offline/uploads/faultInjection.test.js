import { retryRequested } from "@/store/uploadsSlice";

import { buildReportInput } from "../../../dev/testing/damageReports";
import { startTestPhone } from "../../../dev/testing/startTestPhone";

const SEED = 20270108;
const REPORT_COUNT = 1000;
const ROLES = ["operator", "supervisor", "admin"];

const REQUEST_FAULTS = [
  { isResponseLost: true },
  { isTimeout: true },
  { status: 500 },
  { status: 200, body: "<html>Wi-Fi login</html>" },
];

/** Returns a function that picks an element of an array, with the Park-Miller generator. */
function createRandomPicker(seed) {
  let state = seed;
  return (values) => {
    state = (state * 48271) % 2147483647;
    return values[state % values.length];
  };
}

it("loses, duplicates and misattributes none of 1,000 reports under random faults", async () => {
  jest.useFakeTimers();
  const pickRandom = createRandomPicker(SEED);
  const phone = await startTestPhone();
  const { fakeApi, device } = phone;
  fakeApi.records.damageReports = [];
  const requestFaultRemovers = [];

  function failUploadRequests() {
    const rule = {
      method: "POST",
      path: pickRandom(["/damage-reports", /photos$/]),
      count: pickRandom([1, 2, 8]),
    };
    requestFaultRemovers.push(fakeApi.failRequests({ ...rule, ...pickRandom(REQUEST_FAULTS) }));
  }

  const events = [
    failUploadRequests,
    failUploadRequests,
    fakeApi.expireAccessTokens,
    phone.restartApp,
    () => phone.setOnline(false),
    () => phone.setOnline(true),
    () => phone.switchUser(pickRandom(ROLES)),
  ];

  const inputs = [];
  for (let index = 0; index < REPORT_COUNT; index += 1) {
    const input = buildReportInput(phone, {
      note: `Report ${index}`,
      photoCount: pickRandom([1, 2, 3]),
    });
    inputs.push(input);

    // With latency, the event interrupts the upload at a random request.
    fakeApi.switches.latencyMs = 100;
    phone.submitReport(input);
    await jest.advanceTimersByTimeAsync(pickRandom([50, 150, 250, 350]));
    fakeApi.switches.latencyMs = 0;
    await pickRandom(events)();
    await jest.advanceTimersByTimeAsync(pickRandom([100, 6_000, 40_000]));
  }

  requestFaultRemovers.forEach((removeFault) => removeFault());
  for (const role of ROLES) {
    await phone.switchUser(role);
    for (const { report } of phone.listJobs()) phone.store.dispatch(retryRequested(report.id));
    await jest.advanceTimersByTimeAsync(0);
  }
  phone.killApp();

  const summarizeReport = ({ note, createdBy, photos }) =>
    [note, createdBy, ...photos.map(({ id }) => id)].join();
  const { damageReports, assetEvents } = fakeApi.records;
  const authorsByReportId = new Map(inputs.map(({ id, createdBy }) => [id, createdBy]));
  const misattributedRequests = fakeApi.requests
    .filter(
      ({ method, path, userId }) =>
        method === "POST" && path.startsWith("/damage-reports") && userId,
    )
    .filter(
      ({ path, body, userId }) => userId !== authorsByReportId.get(body.id ?? path.split("/")[2]),
    );

  expect(damageReports.map(summarizeReport).sort()).toEqual(inputs.map(summarizeReport).sort());
  expect(assetEvents.filter(({ type }) => type === "damage_reported")).toHaveLength(REPORT_COUNT);
  expect(misattributedRequests).toEqual([]);
  expect(device.documentFiles.files.size).toBe(0);
});
