/** In ascending order of value; each metal adds an ornament to the previous one's. */
export const METALS = {
  bronze: { colors: ['#FFCB9E', '#E39256', '#C9743C'], edgeColor: '#96502A' },
  silver: { colors: ['#FAFCFF', '#CFD8EE', '#A9B5D9'], edgeColor: '#7A86B5', crest: 'star' },
  gold: {
    colors: ['#FFF0A0', '#FFCF33', '#FFB300'],
    edgeColor: '#D17C00',
    crest: 'star',
    flank: 'laurel',
  },
  platinum: {
    colors: ['#E8FFFD', '#8FEDF0', '#52C4F5'],
    edgeColor: '#2589CC',
    crest: 'gem',
    flank: 'laurel',
  },
  amethyst: {
    colors: ['#FFE0FA', '#E39BFF', '#B46BFA'],
    edgeColor: '#7C35CC',
    crest: 'gem',
    flank: 'wing',
  },
  rainbow: {
    colors: ['#FF8FB6', '#FFC95C', '#FFF08A', '#7DEDB4', '#62C2FF', '#B98CFF'],
    edgeColor: '#D17C00',
    crest: 'crown',
    flank: 'wing',
  },
};
