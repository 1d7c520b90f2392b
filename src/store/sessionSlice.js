import { createSlice } from "@reduxjs/toolkit";

const initialState = { isRestored: false, wasRevoked: false, user: null, siteId: null };

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    sessionRestored(state) {
      state.isRestored = true;
    },
    userLoaded(state, { payload: user }) {
      state.user = user;
      if (!user.siteIds.includes(state.siteId)) state.siteId = user.sites[0]?.id ?? null;
    },
    siteSelected(state, { payload: siteId }) {
      state.siteId = siteId;
    },
    sessionEnded: (_state, { payload }) => ({ ...initialState, isRestored: true, ...payload }),
  },
  selectors: {
    selectIsSessionRestored: (state) => state.isRestored,
    selectWasSessionRevoked: (state) => state.wasRevoked,
    selectUser: (state) => state.user,
    selectSiteId: (state) => state.siteId,
    selectSite: (state, siteId = state.siteId) =>
      state.user?.sites.find((site) => site.id === siteId),
    selectCanSupervise: (state) => ["supervisor", "admin"].includes(state.user?.role),
    selectIsAdmin: (state) => state.user?.role === "admin",
  },
});

export const { sessionRestored, userLoaded, siteSelected, sessionEnded } = sessionSlice.actions;

export const {
  selectIsSessionRestored,
  selectWasSessionRevoked,
  selectUser,
  selectSiteId,
  selectSite,
  selectCanSupervise,
  selectIsAdmin,
} = sessionSlice.selectors;
