// Artwork keeps its colors in both themes.

export const markColors = { tile: '#14624A', tree: '#F7F6F2', key: '#F2B43C' };

/** Each has a contrast of at least 4.5:1 with white initials. */
export const monogramColors = ['#1F6F54', '#A8511E', '#2C5C9C', '#6B4C9A', '#8A3A54', '#5A6B28'];

export const subjectColors = {
  timber: '#3A241C',
  wood: '#7A4A2E',
  light: '#FFD98A',
  accent: '#D9622B',
};

export const scenePalettes = {
  day: {
    skyTop: '#CFE8E2',
    skyBottom: '#F7EBCF',
    sun: '#FFF6DC',
    farHill: '#A3C4B8',
    nearHill: '#6FA290',
    lake: '#8FC1C8',
    shore: '#2F7259',
    pine: '#174B39',
  },
  dusk: {
    skyTop: '#3B416F',
    skyBottom: '#E39B72',
    sun: '#FFDFA6',
    farHill: '#776389',
    nearHill: '#474D73',
    lake: '#B68993',
    shore: '#234140',
    pine: '#13292A',
  },
};
