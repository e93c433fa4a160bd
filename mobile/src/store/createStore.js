import { configureStore } from '@reduxjs/toolkit';

import { clockSlice } from './slices/clockSlice';
import { deletionSlice } from './slices/deletionSlice';
import { entitlementSlice } from './slices/entitlementSlice';
import { familySlice } from './slices/familySlice';
import { notificationsSlice } from './slices/notificationsSlice';
import { settingsSlice } from './slices/settingsSlice';
import { createTaskQueue } from './taskQueue';

export function createStore(services) {
  const extraArgument = { ...services, enqueueWrite: createTaskQueue() };
  return configureStore({
    reducer: {
      clock: clockSlice.reducer,
      entitlement: entitlementSlice.reducer,
      family: familySlice.reducer,
      notifications: notificationsSlice.reducer,
      pendingDeletion: deletionSlice.reducer,
      settings: settingsSlice.reducer,
    },
    middleware: (getDefaultMiddleware) =>
      // Immer freezes the state and zod validates it, so the two per-action scans add only latency.
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
