import { createSlice } from '@reduxjs/toolkit';

import { getLocalDate } from '../../domain/dates';

/** The time that screens render from. It is read at launch, on foreground, hourly and per session. */
export const clockSlice = createSlice({
  name: 'clock',
  initialState: { nowMs: null, today: null },
  reducers: {
    clockRead: (_, action) => action.payload,
  },
});

export const selectNowMs = (state) => state.clock.nowMs;
export const selectToday = (state) => state.clock.today;

export function readClock() {
  return (dispatch, _, { clock }) => {
    const nowMs = clock.getNowMs();
    dispatch(clockSlice.actions.clockRead({ nowMs, today: getLocalDate(nowMs) }));
  };
}
