export const spacing = { xs: 4, sm: 8, ms: 12, md: 16, lg: 24 };

export const radii = { small: 10, parentCard: 16, card: 24, sheet: 32, pill: 999 };

export const sizes = {
  mainButton: 68,
  childTarget: 56,
  parentTarget: 48,
  tabBar: 72,
  maxContentWidth: 760,
  maxPictureWidth: 820,
  maxDialogWidth: 540,
  compactWindowHeight: 720,
  tabletWindowWidth: 700,
};

/** The factor by which text, icons and controls grow on a tablet. */
export const tabletScale = 1.3;

export const shadows = {
  card: { boxShadow: '0 3px 12px rgba(69, 11, 113, 0.09)' },
  floating: { boxShadow: '0 6px 20px rgba(43, 22, 80, 0.18)' },
};
