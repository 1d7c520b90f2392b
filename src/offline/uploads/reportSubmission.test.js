import { FIRST_ATTEMPT_TIMEOUT_MS } from "@/offline/uploads/reportSubmission";
import { READ_RETRY_DELAY_MS } from "@/offline/uploads/startUploads";

import { buildReportInput } from "../../../dev/testing/damageReports";
import { startTestPhone } from "../../../dev/testing/startTestPhone";

let phone;
let input;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await startTestPhone();
  input = buildReportInput(phone);
});

afterEach(() => phone.killApp());

const listFileContents = () => [...phone.device.documentFiles.files.values()];

it("stores the resized photos and the report in the document directory", async () => {
  await phone.setOnline(false);

  await phone.submitReport(input);

  expect(listFileContents()).toEqual([
    ...input.photos.map(({ uri }) => `${uri}.resized`),
    expect.stringContaining(input.note),
  ]);
});

it("stores no absolute path in the job", async () => {
  await phone.setOnline(false);

  await phone.submitReport(input);

  expect(listFileContents().at(-1)).not.toContain("file://");
});

it("deletes the files once the server confirms the report", async () => {
  await phone.submitReport(input);

  expect(listFileContents()).toEqual([]);
});

it.each(["importFile", "writeText"])("rejects and queues nothing when %s fails", async (method) => {
  await phone.setOnline(false);
  jest.spyOn(phone.device.documentFiles, method).mockRejectedValue(new Error("Disk full"));

  await expect(phone.submitReport(input)).rejects.toThrow("Disk full");

  expect(phone.listJobs()).toEqual([]);
});

it.each(["listEntries", "readText"])(
  "overwrites no saved report when %s fails once",
  async (method) => {
    await phone.setOnline(false);
    await phone.submitReport(input);
    jest.spyOn(phone.device.documentFiles, method).mockRejectedValueOnce(new Error("I/O error"));
    await phone.restartApp();
    expect(phone.listJobs()).toEqual([]);

    await phone.submitReport(buildReportInput(phone));
    await jest.advanceTimersByTimeAsync(READ_RETRY_DELAY_MS);

    expect(phone.listJobs()).toHaveLength(2);
  },
);

it("stops waiting for a slow upload, which continues", async () => {
  phone.fakeApi.switches.latencyMs = 2 * FIRST_ATTEMPT_TIMEOUT_MS;

  const submission = phone.submitReport(input);
  await jest.advanceTimersByTimeAsync(FIRST_ATTEMPT_TIMEOUT_MS);

  expect(await submission).toBeNull();
  expect(phone.listJobs()).toMatchObject([{ status: "uploading" }]);
});

it("does not queue a report whose author is no longer signed in", async () => {
  await phone.switchUser("supervisor");
  await phone.setOnline(false);

  await phone.submitReport(input);

  expect(phone.listJobs()).toEqual([]);
});
