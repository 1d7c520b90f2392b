import { createSlice } from "@reduxjs/toolkit";

import { selectSiteId, sessionEnded } from "@/store/sessionSlice";

export const siteSnapshotSlice = createSlice({
  name: "siteSnapshot",
  initialState: null,
  reducers: {
    siteSnapshotLoaded: (_state, { payload: snapshot }) => snapshot,
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => null),
});

export const { siteSnapshotLoaded } = siteSnapshotSlice.actions;

/** Returns the prefetched records of the selected site, or null before they are loaded. */
export function selectSiteSnapshot(state) {
  return state.siteSnapshot?.siteId === selectSiteId(state) ? state.siteSnapshot : null;
}
