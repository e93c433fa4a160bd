export const PALETTE = {
  soil: '#8A5638',
  hole: '#45262B',
  mud: '#70432F',
  vine: '#1F9459',
  leaf: '#45C06A',
  moonlight: '#DFF3FF',
  foreground: '#146B5A',
};

export const GARDEN_COLORS = {
  sunny: {
    sky: ['#4FBDF5', '#C9F2FF'],
    trees: '#8AD6B0',
    brick: '#E58A7B',
    mortar: '#F7CDB8',
    lawn: '#9ADD66',
    plant: '#2FA56E',
    haze: 0.3,
  },
  rainy: {
    sky: ['#4B6394', '#9DB8CC'],
    trees: '#62909E',
    brick: '#86708F',
    mortar: '#A59BB5',
    lawn: '#4FA383',
    plant: '#2A7773',
    haze: 0.85,
  },
  sunset: {
    sky: ['#7A3FA0', '#DE4F7E', '#FF6F45', '#FFB347'],
    trees: '#B8506A',
    brick: '#B5546A',
    mortar: '#DB8A80',
    plant: '#3F5C58',
    haze: 0.85,
  },
  night: {
    sky: ['#14124F', '#3A3A9E'],
    trees: '#27307E',
    brick: '#45388A',
    mortar: '#5C52A6',
    lawn: '#2A6690',
    plant: '#1D5578',
    haze: 0.88,
  },
};
