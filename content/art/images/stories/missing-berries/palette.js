/** Nothing in the kitchen is blue, so that every trace of berry juice stands out. */
export const PALETTE = {
  juice: '#2F62F5',
  darkJuice: '#2244C9',
  wall: '#FFDF9E',
  panel: '#7DBF94',
  wood: '#C9824A',
  darkWood: '#8F5233',
  cream: '#FFF6E0',
  tile: '#F5C49A',
  red: '#EB5257',
  crust: '#F2B35E',
  brass: '#FFC233',
  dusk: '#C2472F',
  shade: '#5A2440',
};
