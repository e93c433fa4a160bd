/** The square, in slot coordinates and centered on x = 0, that a slot's worn image covers. */
export const SLOT_BOXES = {
  hat: { top: -148, size: 260 },
  glasses: { top: -60, size: 290 },
  neck: { top: -30, size: 200 },
};
