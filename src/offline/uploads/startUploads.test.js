import { UNREACHABLE_RETRY_DELAY_MS } from "@/domain/uploadJobs";
import { retryRequested } from "@/store/uploadsSlice";

import { buildReportInput } from "../../../dev/testing/damageReports";
import { startTestPhone } from "../../../dev/testing/startTestPhone";

const CREATE_REQUEST = { method: "POST", path: "/damage-reports" };
const PHOTO_REQUEST = { method: "POST", path: /photos$/ };
const HOUR_MS = 60 * 60 * 1000;

let phone;
let input;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await startTestPhone();
  input = buildReportInput(phone);
});

afterEach(() => phone.killApp());

const findServerReport = ({ id }) =>
  phone.fakeApi.records.damageReports.find((report) => report.id === id);

const listUploadRequests = () =>
  phone.fakeApi.requests.filter(
    ({ method, path }) => method === "POST" && path.startsWith("/damage-reports"),
  );

function expectSubmittedOnce() {
  const events = phone.fakeApi.records.assetEvents.filter(({ type }) => type === "damage_reported");
  expect(findServerReport(input)).toMatchObject({
    status: "submitted",
    createdBy: input.createdBy,
    note: input.note,
    photos: input.photos.map(({ id }) => ({ id })),
  });
  expect(events).toHaveLength(1);
  expect(phone.listJobs()).toEqual([]);
}

/** Submits `input` with one second of latency, and lets its first `requestCount` requests end. */
async function startSlowUpload(requestCount) {
  phone.fakeApi.switches.latencyMs = 1000;
  phone.submitReport(input);
  await jest.advanceTimersByTimeAsync(requestCount * 1000 + 500);
  phone.fakeApi.switches.latencyMs = 0;
}

describe("delivery", () => {
  it("sends a report with its photos", async () => {
    await phone.submitReport(input);

    expectSubmittedOnce();
  });

  it.each([0, 1, 2])("submits once when the response to request %i is lost", async (index) => {
    await startSlowUpload(index);
    phone.fakeApi.failRequests({
      method: "POST",
      path: /^\/damage-reports/,
      isResponseLost: true,
      count: 1,
    });

    await jest.advanceTimersByTimeAsync(UNREACHABLE_RETRY_DELAY_MS + 500);

    expectSubmittedOnce();
  });

  it("does not repeat a photo that the server has", async () => {
    phone.fakeApi.failRequests({ ...PHOTO_REQUEST, isResponseLost: true, count: 1 });
    await phone.submitReport(input);

    await jest.advanceTimersByTimeAsync(UNREACHABLE_RETRY_DELAY_MS);

    const photoRequests = listUploadRequests().filter(({ path }) => path.endsWith("photos"));
    expect(photoRequests.flatMap(({ body }) => body.getAll("photoId"))).toEqual(
      input.photos.map(({ id }) => id),
    );
  });

  it("resumes on the next start after the app is killed during an upload", async () => {
    await startSlowUpload(2);
    expect(findServerReport(input).status).toBe("draft");

    await phone.restartApp();

    expectSubmittedOnce();
  });

  it.each([
    ["a Wi-Fi login page", "<html>Log in</html>"],
    ["JSON that is not the report", { status: "submitted" }],
  ])("keeps the report when a 200 response holds %s", async (_description, body) => {
    phone.fakeApi.failRequests({ ...CREATE_REQUEST, status: 200, body });

    await phone.submitReport(input);
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.listJobs()).toMatchObject([{ status: "delayed", attempts: 0 }]);
  });

  it.each([500, 422, 401])("keeps the note and photos after a %i", async (status) => {
    const restoreRequests = phone.fakeApi.failRequests({ ...CREATE_REQUEST, status });
    await phone.submitReport(input);
    await phone.restartApp();
    restoreRequests();

    phone.store.dispatch(retryRequested(input.id));
    await jest.advanceTimersByTimeAsync(0);

    expectSubmittedOnce();
  });

  it("completes a second report while the first uploads slowly", async () => {
    await startSlowUpload(1);
    const secondInput = buildReportInput(phone);

    await phone.submitReport(secondInput);

    expect(findServerReport(input).status).toBe("draft");
    expect(findServerReport(secondInput).status).toBe("submitted");
  });

  it("completes a second report after the first gets 413", async () => {
    phone.fakeApi.failRequests({ path: `/damage-reports/${input.id}/photos`, status: 413 });
    await phone.submitReport(input);
    const secondInput = buildReportInput(phone);

    await phone.submitReport(secondInput);

    expect(findServerReport(secondInput).status).toBe("submitted");
  });
});

describe("retries", () => {
  it("retries after 5 s, 30 s, 2 min and 10 min", async () => {
    phone.fakeApi.failRequests({ ...CREATE_REQUEST, status: 500 });
    await phone.submitReport(input);

    for (const [index, delayMs] of [5_000, 30_000, 120_000, 600_000].entries()) {
      await jest.advanceTimersByTimeAsync(delayMs - 1);
      expect(listUploadRequests()).toHaveLength(index + 1);
      await jest.advanceTimersByTimeAsync(1);
      expect(listUploadRequests()).toHaveLength(index + 2);
    }
  });

  it("stays failed after five attempts, also across a restart", async () => {
    phone.fakeApi.failRequests({ ...CREATE_REQUEST, status: 500 });
    await phone.submitReport(input);

    await jest.advanceTimersByTimeAsync(HOUR_MS);
    await phone.restartApp();

    expect(listUploadRequests()).toHaveLength(5);
    expect(phone.listJobs()).toMatchObject([{ status: "failed", attempts: 5 }]);
  });

  it("does not retry a refused report", async () => {
    phone.fakeApi.failRequests({ ...CREATE_REQUEST, status: 422 });
    await phone.submitReport(input);

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(listUploadRequests()).toHaveLength(1);
  });

  it("retries after a 403 from a proxy", async () => {
    phone.fakeApi.failRequests({ ...CREATE_REQUEST, status: 403, body: "Blocked", count: 1 });
    await phone.submitReport(input);

    await jest.advanceTimersByTimeAsync(5_000);

    expectSubmittedOnce();
  });

  it("ends a retry delay on reconnect", async () => {
    phone.fakeApi.failRequests({ ...CREATE_REQUEST, status: 500, count: 1 });
    await phone.submitReport(input);

    await phone.setOnline(false);
    await phone.setOnline(true);

    expectSubmittedOnce();
  });

  it("uses no attempt while offline", async () => {
    await phone.setOnline(false);
    await phone.submitReport(input);

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(phone.listJobs()).toMatchObject([{ status: "queued", attempts: 0 }]);
  });

  it("keeps trying while Wi-Fi has no route to the server", async () => {
    phone.fakeApi.switches.isOffline = true;
    await phone.submitReport(input);
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    phone.fakeApi.switches.isOffline = false;
    await jest.advanceTimersByTimeAsync(UNREACHABLE_RETRY_DELAY_MS);

    expectSubmittedOnce();
  });

  it("uses no attempt for a failed token refresh", async () => {
    phone.fakeApi.expireAccessTokens();
    phone.fakeApi.switches.refreshErrorStatus = 502;

    await phone.submitReport(input);
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.listJobs()).toMatchObject([{ status: "delayed", attempts: 0 }]);
  });

  it("explains a 404 as lost access to the site", async () => {
    phone.fakeApi.failRequests({ ...CREATE_REQUEST, status: 404, body: { code: "not_found" } });

    await phone.submitReport(input);

    expect(phone.listJobs()[0].lastError.message).toMatch(/no longer have access/);
  });

  it("fails with the reason when a photo file is missing", async () => {
    jest.spyOn(phone.device.documentFiles, "exists").mockResolvedValue(false);
    await phone.submitReport(input);

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(phone.listJobs()).toMatchObject([
      { status: "failed", lastError: { message: "A photo is missing from this phone." } },
    ]);
  });
});

describe("a shared phone", () => {
  it("neither shows nor sends a report while another user is signed in", async () => {
    await phone.setOnline(false);
    await phone.submitReport(input);

    await phone.switchUser("supervisor");

    expect(phone.listJobs()).toEqual([]);
    expect(listUploadRequests()).toEqual([]);
  });

  it("does not continue an upload under the next user", async () => {
    await startSlowUpload(1);

    await phone.switchUser("supervisor");
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(listUploadRequests()).toHaveLength(2);
    expect(phone.listJobs()).toEqual([]);
  });

  it("resumes when the author signs in after a forced sign-out", async () => {
    phone.fakeApi.expireAccessTokens();
    phone.fakeApi.switches.refreshErrorStatus = 401;
    await phone.submitReport(input);
    expect(findServerReport(input)).toBeUndefined();

    await phone.switchUser("operator");

    expectSubmittedOnce();
  });
});
