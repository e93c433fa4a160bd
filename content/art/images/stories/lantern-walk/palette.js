export const PALETTE = {
  night: '#0B1040',
  foreground: '#0E1650',
  light: '#FFC857',
  highlight: '#FFEFB0',
  shadow: '#35246E',
  bark: '#7A4A55',
  moss: '#35A892',
  cape: '#F2495C',
};

/** The forest turns from blue to violet as Clover's fear fades. */
export const FOREST_COLORS = {
  cold: {
    sky: ['#101A5C', '#1D3F94', '#3C8FC4'],
    far: '#2B63AE',
    middle: '#1F4290',
    canopy: '#16307A',
    ground: '#1F5A96',
    plant: '#2483A6',
  },
  warm: {
    sky: ['#1F1A66', '#5440A8', '#D083BC'],
    far: '#7454B5',
    middle: '#4A3896',
    canopy: '#2F2C80',
    ground: '#3F4C9E',
    plant: '#3A8FA8',
  },
};
