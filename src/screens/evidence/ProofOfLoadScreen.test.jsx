import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { CACHED_CLIP_MAX_BYTES } from "@/config";

import { createFakeApi } from "../../../dev/fakeApi/createFakeApi";
import { listRequests, pressButton } from "../../../dev/testing/queries";
import { renderApp } from "../../../dev/testing/renderApp";

const VIDEO_NAME = /^Video, LPN0001/;
const STILL_NAME = /^Still, LPN0001/;

const seekTo = (positionSec) => fireEvent(screen.getByLabelText("Load video"), "seek", positionSec);

async function openProofOfLoad(options) {
  const app = await renderApp(options);
  await app.navigate("ProofOfLoad", { shipmentId: app.fakeApi.records.shipments[0].id });
  return app;
}

async function playVideo(options) {
  const app = await openProofOfLoad(options);
  await pressButton(app, VIDEO_NAME);
  await screen.findByText(/^Playing https:.*\/media from 0 s/);
  return app;
}

function playOversizedVideo() {
  const fakeApi = createFakeApi();
  fakeApi.records.evidence[0].sizeBytes = CACHED_CLIP_MAX_BYTES + 1;
  return playVideo({ fakeApi });
}

it("lists a shipment's two videos and three stills", async () => {
  const app = await renderApp();

  await pressButton(app, /^SH-1042/);
  await pressButton(app, "Proof of load");

  expect(await screen.findAllByRole("button", { name: /^Video,/ })).toHaveLength(2);
  expect(screen.getAllByRole("button", { name: /^Still,/ })).toHaveLength(3);
});

it("opens a still full screen and steps to the next", async () => {
  const app = await openProofOfLoad();

  await pressButton(app, STILL_NAME);
  await pressButton(app, "Next photo");

  expect(await screen.findByLabelText("LPN0002")).toBeVisible();
  expect(screen.getByText("2 of 3")).toBeVisible();
});

describe("video", () => {
  it("plays and seeks", async () => {
    await playVideo();

    await seekTo(4);

    expect(await screen.findByText(/^Playing .* from 4 s/)).toBeVisible();
  });

  it("continues after a seek with an expired access token", async () => {
    const app = await playOversizedVideo();
    app.fakeApi.expireAccessTokens();

    await seekTo(4);

    expect(await screen.findByText(/^Playing https:.* from 4 s/)).toBeVisible();
    expect(listRequests(app, "/auth/refresh")).toHaveLength(1);
  });

  it("renews a stream that buffers after the access token has changed", async () => {
    const app = await playOversizedVideo();
    const { tokenManager } = app.dependencies;
    await act(async () => tokenManager.refreshAccessToken(await tokenManager.getAccessToken()));

    await fireEvent(screen.getByLabelText("Load video"), "buffering", 4);

    expect(await screen.findByText(/^Playing https:.* from 4 s/)).toBeVisible();
  });

  it("continues from the cached copy when the connection drops", async () => {
    const app = await playVideo();
    await app.setOnline(false);

    await seekTo(4);

    expect(await screen.findByText(/^Playing file:.* from 4 s/)).toBeVisible();
  });

  it("offers the stills and a retry when it cannot load", async () => {
    const app = await openProofOfLoad();
    const restoreRoute = app.fakeApi.failRequests({ path: /\/media$/, status: 500 });
    await pressButton(app, VIDEO_NAME);
    await screen.findByRole("heading", { name: "Still frames" });

    restoreRoute();
    await pressButton(app, "Video unavailable, retry");

    expect(await screen.findByText(/^Playing/)).toBeVisible();
  });

  it("is only streamed when it exceeds the cache's limit for one clip", async () => {
    const app = await playOversizedVideo();
    const [clip] = app.fakeApi.records.evidence;

    await pressButton(app, "Close");

    expect(listRequests(app, clip.mediaUrl)).toHaveLength(1);
  });
});

describe("offline", () => {
  it("plays a video that was watched before", async () => {
    const app = await playVideo();
    await pressButton(app, "Close");

    await app.setOnline(false);
    await pressButton(app, VIDEO_NAME);

    expect(await screen.findByText(/^Playing file:.*\.mp4/)).toBeVisible();
  });

  it("marks only the items that were not viewed as unavailable", async () => {
    const app = await openProofOfLoad();
    await pressButton(app, STILL_NAME);
    await screen.findByLabelText("LPN0001");
    await pressButton(app, "Close");

    await app.setOnline(false);

    await waitFor(() => expect(screen.getAllByText("Unavailable offline")).toHaveLength(4));
    expect(screen.getByRole("button", { name: STILL_NAME })).not.toHaveTextContent(/Unavailable/);
  });
});
