import { createMediaCache } from "@/offline/mediaCache";
import { signOut } from "@/runtime/sessionThunks";

import { createMemoryFileStore } from "../../dev/fakes/createMemoryFileStore";
import { createTestDependencies } from "../../dev/testing/createTestDependencies";
import { listRequests } from "../../dev/testing/queries";

async function createApp() {
  const app = await createTestDependencies();
  const { mediaUrl } = app.fakeApi.records.evidence[1];
  return { ...app, mediaUrl, loadStill: () => app.mediaCache.loadUri(mediaUrl, "image") };
}

it("downloads a file once for concurrent and later loads", async () => {
  const app = await createApp();

  await Promise.all([app.loadStill(), app.loadStill()]);
  await app.loadStill();

  expect(listRequests(app, app.mediaUrl)).toHaveLength(1);
});

it("renews an expired token for a download", async () => {
  const app = await createApp();
  app.fakeApi.expireAccessTokens();

  await expect(app.loadStill()).resolves.toMatch(/^file:.*\.jpg$/);
});

it("downloads again after a failure", async () => {
  const app = await createApp();
  const restoreRoute = app.fakeApi.failRequests({ path: app.mediaUrl, status: 500 });
  await expect(app.loadStill()).rejects.toThrow("500");

  restoreRoute();

  await expect(app.loadStill()).resolves.toMatch(/^file:/);
});

it("keeps no file whose download ends after sign-out", async () => {
  const app = await createApp();
  const { cacheFiles } = app.device;
  jest.spyOn(cacheFiles, "downloadFile").mockImplementation(async (_url, path) => {
    await app.store.dispatch(signOut());
    await cacheFiles.writeText(path, "still");
  });

  await expect(app.loadStill()).rejects.toMatchObject({ code: "cancelled" });

  expect(cacheFiles.files.size).toBe(0);
});

it("removes the oldest files beyond the size limit", async () => {
  const fileStore = createMemoryFileStore();
  const downloadFile = (_apiPath, _fileStore, path) => fileStore.writeText(path, "x".repeat(40));
  const mediaCache = createMediaCache({ fileStore, downloadFile, maxBytes: 100 });

  for (const apiPath of ["first", "second", "third"]) await mediaCache.loadUri(apiPath, "image");

  expect([...fileStore.files.keys()]).toEqual(["media/second.jpg", "media/third.jpg"]);
});
