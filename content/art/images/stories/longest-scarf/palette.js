export const PALETTE = {
  snow: '#FFFFFF',
  snowShade: '#BFD3F7',
  frost: '#6FB7FF',
  icicle: '#D2F3FF',
  pine: '#1C8C85',
  foreground: '#1B4F7A',
};

/** One day: the sky darkens until Pebble shares the scarf. */
export const WINTER_COLORS = {
  morning: {
    sky: ['#2F9BEA', '#7FD3FA', '#E2F8FF'],
    mountain: '#8FB0F0',
    trees: '#86BFE0',
    snow: '#FFFFFF',
    shade: '#BBD6FA',
  },
  flurry: {
    sky: ['#3F7FB8', '#7DB9D8', '#CFEBF0'],
    mountain: '#8FB8DA',
    trees: '#6FA8C4',
    snow: '#F0FAFF',
    shade: '#A9CBEA',
  },
  dusk: {
    sky: ['#3D55B0', '#7FA0E6', '#C0D8F7'],
    mountain: '#5574C2',
    trees: '#3F5FA8',
    snow: '#B8D0F7',
    shade: '#7391DB',
  },
  storm: {
    sky: ['#141C55', '#28397F', '#4B66B0'],
    mountain: '#3A4E9C',
    trees: '#2C4088',
    snow: '#8F9FE3',
    shade: '#5F6CC4',
  },
  thaw: {
    sky: ['#6D62C8', '#D895C8', '#FFD9B0'],
    mountain: '#B590D6',
    trees: '#A585CC',
    snow: '#FFEDEA',
    shade: '#CDB4EA',
  },
  sunset: {
    sky: ['#6A45B8', '#F2709C', '#FFA86B', '#FFE49A'],
    mountain: '#C573B0',
    trees: '#A862AC',
    snow: '#FFE6D6',
    shade: '#C79ADC',
  },
};
