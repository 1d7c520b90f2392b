import { createSlice } from "@reduxjs/toolkit";

const initialState = { subscribedAt: null, isInterrupted: false };

export const socketSlice = createSlice({
  name: "socket",
  initialState,
  reducers: {
    socketSubscribed: (_state, { payload: subscribedAt }) => ({
      subscribedAt,
      isInterrupted: false,
    }),
    socketDisconnected(state) {
      state.subscribedAt = null;
    },
    socketInterrupted(state) {
      state.isInterrupted = true;
    },
    socketStopped: () => initialState,
  },
  selectors: {
    selectSubscribedAt: (state) => state.subscribedAt,
    selectIsSocketInterrupted: (state) => state.isInterrupted,
  },
});

export const { socketSubscribed, socketDisconnected, socketInterrupted, socketStopped } =
  socketSlice.actions;

export const { selectSubscribedAt, selectIsSocketInterrupted } = socketSlice.selectors;
