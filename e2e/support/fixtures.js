import { writeFile } from "node:fs/promises";

import { test as baseTest } from "@playwright/test";

import { openApp } from "./appActions";
import { createFeed } from "./feed";
import { startServer } from "./server";

export { expect } from "@playwright/test";

/** `page` starts on Sign-in. A worker's tests share one seeded `server`, which `feed` posts to. */
export const test = baseTest.extend({
  server: [
    // Playwright reads a fixture's dependencies from this pattern, so it cannot be omitted.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provideFixture, { parallelIndex }) => {
      const server = await startServer({ databaseSuffix: `e2e_${parallelIndex}` });
      await provideFixture(server);
      await server.stop();
    },
    { scope: "worker", timeout: 240_000 },
  ],

  feed: ({ server }, provideFixture) => provideFixture(createFeed(server.url)),

  page: async ({ page, server }, provideFixture, testInfo) => {
    await openApp(page, server.url);
    await provideFixture(page);
    await writeFile(testInfo.outputPath("server.log"), server.takeLog());
  },
});
