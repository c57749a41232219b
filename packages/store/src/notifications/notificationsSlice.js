import { createSlice } from '@reduxjs/toolkit';

/** What this run of the app knows about notifications. Nothing here is stored. */
export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: {
    isLeader: false,
    permission: null,
    hasRequests: false,
    hasSchedulingFailed: false,
    pendingLink: null,
  },
  reducers: { notificationsChanged: (state, { payload }) => void Object.assign(state, payload) },
});

export const { notificationsChanged } = notificationsSlice.actions;
