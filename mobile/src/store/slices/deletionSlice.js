import { createSlice } from '@reduxjs/toolkit';

import { deletionCommitted } from '../actions';

/** The committed deletion whose keys are not all removed yet, or null. */
export const deletionSlice = createSlice({
  name: 'pendingDeletion',
  initialState: null,
  reducers: {
    deletionFinished: () => null,
  },
  extraReducers: (builder) => builder.addCase(deletionCommitted, (_, action) => action.payload),
});

export const { deletionFinished } = deletionSlice.actions;
