import { createSlice } from '@reduxjs/toolkit';

/** The result of the latest reconciliation. `permission` is null until it has been read. */
export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: { permission: null, hasSchedulingFailed: false },
  reducers: {
    permissionRead(state, action) {
      state.permission = action.payload;
    },
    reconciliationEnded(state, action) {
      state.hasSchedulingFailed = action.payload.hasFailed;
    },
  },
});

export const { permissionRead, reconciliationEnded } = notificationsSlice.actions;

export const selectNotificationPermission = (state) => state.notifications.permission;
export const selectHasSchedulingFailed = (state) => state.notifications.hasSchedulingFailed;
