import { createSlice } from '@reduxjs/toolkit';

import {
  canStartSession,
  countFreeSessionsLeft,
  getLapseReason,
  hasUnlimitedAccess,
} from '../../domain/trial';
import { DEFAULT_ENTITLEMENT, writeEntitlement } from '../../services/storage/entitlement';
import { deletionCommitted, storageLoaded } from '../actions';
import { runWrite } from '../runWrite';
import { selectNowMs } from './clockSlice';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: DEFAULT_ENTITLEMENT,
  reducers: {
    entitlementSaved: (_, action) => action.payload,
  },
  extraReducers: (builder) =>
    builder
      .addCase(storageLoaded, (_, action) => action.payload.entitlement)
      .addCase(deletionCommitted, (state, action) =>
        action.payload.scope === 'all' ? DEFAULT_ENTITLEMENT : state,
      ),
});

export const selectEntitlement = (state) => state.entitlement;
export const selectFreeSessionsLeft = (state) => countFreeSessionsLeft(state.entitlement);
export const selectHasUnlimitedAccess = (state) =>
  hasUnlimitedAccess(state.entitlement, selectNowMs(state));
export const selectCanStartSession = (state) =>
  canStartSession(state.entitlement, selectNowMs(state));
export const selectLapseReason = (state) => getLapseReason(state.entitlement, selectNowMs(state));

/** Saves `getNextEntitlement(entitlement)`, unless it returns the same object. */
export function updateEntitlement(getNextEntitlement) {
  return runWrite(async (dispatch, getState, { storage }) => {
    const previousEntitlement = selectEntitlement(getState());
    const nextEntitlement = getNextEntitlement(previousEntitlement);
    if (nextEntitlement !== previousEntitlement) {
      await writeEntitlement(storage, nextEntitlement);
      dispatch(entitlementSlice.actions.entitlementSaved(nextEntitlement));
    }
  });
}

/** Billing and the free-session count share one storage key, so Billing writes through `store`. */
export function createEntitlementCache(store) {
  return {
    read: () => selectEntitlement(store.getState()),
    update: (getNextEntitlement) => store.dispatch(updateEntitlement(getNextEntitlement)),
  };
}
