import { createSlice } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS, writeSettings } from '../../services/storage/settings';
import { deletionCommitted, storageLoaded } from '../actions';
import { runWrite } from '../runWrite';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsSaved: (_, action) => action.payload,
  },
  extraReducers: (builder) =>
    builder
      .addCase(storageLoaded, (_, action) => action.payload.settings)
      .addCase(deletionCommitted, (state, action) =>
        action.payload.scope === 'all' ? DEFAULT_SETTINGS : state,
      ),
});

export const selectSettings = (state) => state.settings;

export function updateSettings(changes) {
  return runWrite(async (dispatch, getState, { storage }) => {
    const settings = { ...selectSettings(getState()), ...changes };
    await writeSettings(storage, settings);
    dispatch(settingsSlice.actions.settingsSaved(settings));
  });
}
