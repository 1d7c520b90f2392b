import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";

import { createFakeApi } from "../../../dev/fakeApi/createFakeApi";
import { buildShipment } from "../../../dev/fakeApi/recordBuilders";
import { EMPTY_SITE, MAIN_SITE, SECOND_SITE } from "../../../dev/testing/logins";
import { listRequests, pressButton } from "../../../dev/testing/queries";
import { renderApp } from "../../../dev/testing/renderApp";

const findRow = (text) => screen.findByRole("button", { name: new RegExp(text) });
const listRowNumbers = () => screen.queryAllByText(/^SH-\d+$/).map((text) => text.props.children);
const waitForRowNumbers = (numbers) => waitFor(() => expect(listRowNumbers()).toEqual(numbers));
const typeSearch = (app, text) => app.user.type(screen.getByRole("searchbox"), text);
const getList = () => screen.getByLabelText("Shipment list");
const pullToRefresh = () => act(() => getList().props.refreshControl.props.onRefresh());

function createApiWithShipments(count) {
  const fakeApi = createFakeApi();
  const siteId = fakeApi.records.sites[0].id;
  fakeApi.records.shipments = Array.from({ length: count }, (_, index) =>
    buildShipment({ siteId, number: `SH-${5000 + index}`, updatedAt: "2027-01-04T08:00:00Z" }),
  );
  return fakeApi;
}

describe("list", () => {
  it("shows a row's status, destination and count", async () => {
    await renderApp();

    expect(await findRow("SH-1042")).toHaveTextContent(/Loading.*Leeds DC.*2 of 3 loaded/);
  });

  it("shows the empty message and no error on a site with no shipments", async () => {
    await renderApp({ role: "admin", sites: [EMPTY_SITE] });

    expect(
      await screen.findByText("No shipments yet – they appear once the WMS sends them."),
    ).toBeVisible();
    expect(screen.queryByRole("alert")).toBeNull();
  });

  it("shows the last update in site time, with the year of an earlier date", async () => {
    const fakeApi = createFakeApi();
    fakeApi.records.shipments.at(-1).updatedAt = "2025-01-14T21:07:00Z";

    await renderApp({ fakeApi, sites: [SECOND_SITE] });

    expect(await findRow("SH-2001")).toHaveTextContent(/Updated 15 Jan 2025 10:07/);
  });

  it("loads the list on retry after a server error", async () => {
    const fakeApi = createFakeApi();
    const restoreRoute = fakeApi.failRequests({ path: "/shipments", status: 500 });
    const app = await renderApp({ fakeApi });
    await screen.findByText("Couldn't load this");

    restoreRoute();
    await pressButton(app, "Try again");

    expect(await findRow("SH-1042")).toBeVisible();
  });

  it("shows a change after pull to refresh", async () => {
    const app = await renderApp();
    await findRow("SH-1042");
    app.fakeApi.records.shipments[0].loadedAssetCount = 3;

    await pullToRefresh();

    expect(await screen.findByText("3 of 3 loaded")).toBeVisible();
  });

  it("keeps the rows and warns when a refresh fails", async () => {
    const app = await renderApp();
    await findRow("SH-1042");
    app.fakeApi.failRequests({ path: "/shipments", status: 500 });

    await pullToRefresh();

    expect(await screen.findByText("This may be out of date")).toBeVisible();
    expect(listRowNumbers()).toContain("SH-1042");
  });

  it("requests the next page at the end of the list", async () => {
    const app = await renderApp({ fakeApi: createApiWithShipments(60) });
    await findRow("SH-5000");

    await fireEvent(getList(), "endReached");

    await waitFor(() => expect(getList().props.data).toHaveLength(60));
    expect(listRequests(app, "/shipments").at(-1).query.cursor).toBe("50");
  });

  it("mounts only the first rows of a full page", async () => {
    await renderApp({ fakeApi: createApiWithShipments(50) });
    await findRow("SH-5000");

    expect(listRowNumbers().length).toBeLessThan(20);
  });

  it("renders only the changed row again when it moves to the top", async () => {
    const app = await renderApp();
    const getProgressBarProps = async (number) =>
      (await findRow(number)).queryAll((node) => node.props.role === "progressbar")[0].props;
    const propsBeforeUpdate = await getProgressBarProps("SH-1042");
    Object.assign(app.fakeApi.records.shipments[1], { updatedAt: new Date().toISOString() });

    await pullToRefresh();
    await waitForRowNumbers(["SH-1043", "SH-1042", "SH-1038"]);

    // A render gives every element in the row a new props object.
    expect(await getProgressBarProps("SH-1042")).toBe(propsBeforeUpdate);
  });
});

describe("search and filters", () => {
  it("finds one shipment by part of its number and opens it", async () => {
    const app = await renderApp();

    await typeSearch(app, "1042");
    await waitForRowNumbers(["SH-1042"]);
    await app.user.press(await findRow("SH-1042"));

    expect(within(await findRow("LPN0001")).getByText("Loaded")).toBeVisible();
    expect(within(await findRow("^LPN0003.*Staged")).getByText("Staged")).toBeVisible();
    expect(within(screen.getByLabelText("Status history")).getByText("Loading")).toBeVisible();
  });

  it("sends one shipment request for a typed search", async () => {
    const app = await renderApp();
    jest.useFakeTimers();

    for (const text of ["1", "10", "104", "1042"]) {
      await fireEvent.changeText(screen.getByRole("searchbox"), text);
      await act(() => jest.advanceTimersByTimeAsync(150));
    }
    await act(() => jest.advanceTimersByTimeAsync(1000));

    const searches = listRequests(app, "/shipments").filter(({ query }) => query.q);
    expect(searches.map(({ query }) => query.q)).toEqual(["1042"]);
  });

  it("shows the matching pallets when no shipment matches", async () => {
    const app = await renderApp();

    await typeSearch(app, "C-310");

    expect(await findRow("LPN0006")).toBeVisible();
    expect(screen.getByRole("tab", { name: "Pallets (1)" })).toBeSelected();
  });

  it("filters by status", async () => {
    const app = await renderApp();

    await app.user.press(screen.getByLabelText("Dispatched"));

    await waitForRowNumbers(["SH-1038"]);
  });

  it("offers to clear a filter that matches nothing", async () => {
    const app = await renderApp();
    await pressButton(app, "Cancelled");

    await pressButton(app, "Show all shipments");

    await waitForRowNumbers(["SH-1042", "SH-1043", "SH-1038"]);
  });
});

describe("site switcher", () => {
  it("shows the selected site's shipments", async () => {
    const app = await renderApp({ sites: [MAIN_SITE, SECOND_SITE] });

    await pressButton(app, "Switch site");
    await app.user.press(screen.getByRole("radio", { name: SECOND_SITE }));

    await waitForRowNumbers(["SH-2001"]);
  });

  it("is absent for a user with one site", async () => {
    await renderApp();
    await findRow("SH-1042");

    expect(screen.queryByRole("button", { name: "Switch site" })).toBeNull();
  });
});
