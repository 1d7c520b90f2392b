import { createSelector, createSlice, isAnyOf } from "@reduxjs/toolkit";

import { loadCheckApi } from "@/services/loadCheckApi";
import { appStateChanged } from "@/store/connectionSlice";
import { selectSiteId, sessionEnded, siteSelected } from "@/store/sessionSlice";

const { listLoadAlerts } = loadCheckApi.endpoints;

// Cached alerts may have been cleared since, so none shows until a request has settled.
const initialState = { hasRequestSettled: false, hiddenIds: [] };

export const loadAlertsSlice = createSlice({
  name: "loadAlerts",
  initialState,
  reducers: {
    alertsHidden(state, { payload: discrepancyIds }) {
      state.hiddenIds.push(...discrepancyIds);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(appStateChanged, (state, { payload: isForeground }) =>
        isForeground ? state : initialState,
      )
      .addMatcher(isAnyOf(siteSelected, sessionEnded), () => initialState)
      .addMatcher(
        isAnyOf(listLoadAlerts.matchFulfilled, listLoadAlerts.matchRejected),
        (state, { meta }) => {
          // meta.condition marks a duplicate of a request that is still running.
          if (!meta.condition) state.hasRequestSettled = true;
        },
      ),
});

export const { alertsHidden } = loadAlertsSlice.actions;

export const selectVisibleAlerts = createSelector(
  [loadAlertsSlice.selectSlice, (state) => listLoadAlerts.select(selectSiteId(state))(state).data],
  ({ hasRequestSettled, hiddenIds }, alerts = []) =>
    hasRequestSettled ? alerts.filter((alert) => !hiddenIds.includes(alert.discrepancyId)) : [],
);
