import { createSelector, createSlice } from '@reduxjs/toolkit';

import { deletionCommitted, storageLoaded } from '../actions';

const initialState = { recordsById: {}, unreadableChildIds: [], activeChildId: null };

function removeChild(state, childId) {
  const { [childId]: removedRecord, ...recordsById } = state.recordsById;
  return {
    recordsById,
    unreadableChildIds: state.unreadableChildIds.filter((id) => id !== childId),
    activeChildId: state.activeChildId === childId ? null : state.activeChildId,
  };
}

export const familySlice = createSlice({
  name: 'family',
  initialState,
  reducers: {
    childSelected(state, action) {
      state.activeChildId = action.payload;
    },
    childRecordSaved(state, action) {
      state.recordsById[action.payload.child.id] = action.payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(storageLoaded, (state, { payload }) => {
        state.recordsById = Object.fromEntries(
          payload.records.map((record) => [record.child.id, record]),
        );
        state.unreadableChildIds = payload.unreadableChildIds;
      })
      .addCase(deletionCommitted, (state, { payload }) =>
        payload.scope === 'all' ? initialState : removeChild(state, payload.childId),
      ),
});

export const { childSelected, childRecordSaved } = familySlice.actions;

export const selectChildRecord = (state, childId) => state.family.recordsById[childId];
export const selectActiveChildId = (state) => state.family.activeChildId;
export const selectUnreadableChildIds = (state) => state.family.unreadableChildIds;

/** The record of the child whose screens are open. */
export const selectActiveRecord = (state) => selectChildRecord(state, selectActiveChildId(state));

/** All readable records, oldest profile first. */
export const selectChildRecords = createSelector(
  (state) => state.family.recordsById,
  (recordsById) =>
    Object.values(recordsById).sort(
      (first, second) => first.child.createdAt - second.child.createdAt,
    ),
);
