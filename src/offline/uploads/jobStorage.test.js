import { createUploadJob } from "@/domain/uploadJobs";
import { countStoredJobs, createJobStorage } from "@/offline/uploads/jobStorage";

import { createMemoryFileStore } from "../../../dev/fakes/createMemoryFileStore";

let fileStore;
let storage;

beforeEach(() => {
  fileStore = createMemoryFileStore();
  storage = createJobStorage(fileStore, "user-1");
});

const buildJob = (id, fields) => createUploadJob({ id, photoIds: ["photo-1"], ...fields });

it("finds queued photos after the document directory moves", async () => {
  await storage.writeJob(buildJob("report-1"));
  fileStore.rootUri = "file:///moved";

  const { jobs } = await storage.readJobs();

  expect(jobs[0].photoUris).toEqual(["file:///moved/uploads/user-1/report-1/photo-1.jpg"]);
});

it("reads the latest revision when an older one was not removed", async () => {
  jest.spyOn(fileStore, "remove").mockRejectedValue(new Error("I/O error"));
  await storage.writeJob(buildJob("report-1", { note: "Original" }));
  await storage.writeJob(buildJob("report-1", { note: "Corrected" }));

  const { jobs } = await storage.readJobs();

  expect(jobs).toMatchObject([{ report: { note: "Corrected" } }]);
});

it("keeps the previous revision and its photos when a write fails", async () => {
  await storage.importPhoto("report-1", "photo-1", "file:///cache/1.jpg");
  await storage.writeJob(buildJob("report-1"));
  const expectedFiles = new Map(fileStore.files);
  jest.spyOn(fileStore, "writeText").mockRejectedValue(new Error("Disk full"));

  await expect(storage.writeJob(buildJob("report-1", { photoIds: ["photo-2"] }))).rejects.toThrow();

  expect(fileStore.files).toEqual(expectedFiles);
});

it("removes the photos that a correction dropped", async () => {
  await storage.importPhoto("report-1", "photo-1", "file:///cache/1.jpg");
  await storage.writeJob(buildJob("report-1"));
  await storage.importPhoto("report-1", "photo-2", "file:///cache/2.jpg");

  await storage.writeJob(buildJob("report-1", { photoIds: ["photo-2"] }));

  expect([...fileStore.files.keys()]).toEqual([
    "uploads/user-1/report-1/photo-2.jpg",
    "uploads/user-1/report-1/job.2.json",
  ]);
});

it.each([
  ["is corrupt", "{"],
  ["has an unknown format version", JSON.stringify({ ...buildJob("report-2"), formatVersion: 2 })],
])("reports a job that %s, and still reads the others", async (_description, text) => {
  await storage.writeJob(buildJob("report-1"));
  await fileStore.writeText("uploads/user-1/report-2/job.1.json", text);

  expect(await storage.readJobs()).toMatchObject({
    jobs: [{ report: { id: "report-1" } }],
    hasReadFailed: true,
  });
});

it("ignores photos whose job was never written", async () => {
  await storage.importPhoto("report-1", "photo-1", "file:///cache/1.jpg");

  expect(await storage.readJobs()).toEqual({ jobs: [], hasReadFailed: false });
  expect(await countStoredJobs(fileStore)).toBe(0);
});

it("counts the jobs of all users", async () => {
  await storage.writeJob(buildJob("report-1"));
  await createJobStorage(fileStore, "user-2").writeJob(buildJob("report-2"));

  expect(await countStoredJobs(fileStore)).toBe(2);
});
