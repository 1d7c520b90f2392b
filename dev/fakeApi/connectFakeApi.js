import { Asset } from "expo-asset";

import { withResolvedSource } from "../withResolvedSource";
import { createFakeApi, FAKE_API_URL } from "./createFakeApi";

const sampleMedia = require.context("../media");

/**
 * Returns the app's settings for running on the fake API, whose media comes from dev/media.
 * The global `fakeApi` gives the debugger's console access to the switches.
 */
export function connectFakeApi(device) {
  const fakeApi = createFakeApi();
  globalThis.fakeApi = fakeApi;
  device.network.subscribe((isOnline) => {
    fakeApi.switches.isOffline = !isOnline;
  });

  async function resolveUri({ uri, headers }) {
    if (!uri.startsWith(FAKE_API_URL)) return uri;
    const fileName = await fakeApi.requestFile(uri, headers);
    return Asset.fromModule(sampleMedia(`./${fileName}`)).uri;
  }

  async function downloadFile(uri, path, { headers, ...options }) {
    await device.cacheFiles.downloadFile(await resolveUri({ uri, headers }), path, options);
  }

  return {
    apiUrl: FAKE_API_URL,
    httpAdapter: fakeApi.adapter,
    device: {
      ...device,
      cacheFiles: { ...device.cacheFiles, downloadFile },
      createSocket: fakeApi.socketServer.createSocket,
      VideoPlayer: withResolvedSource(device.VideoPlayer, resolveUri),
    },
  };
}
