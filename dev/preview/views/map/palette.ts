export const DAY_PALETTE = {
  land: '#F1EFE8',
  water: '#B3D7F1',
  park: '#CFE8BF',
  sand: '#F5EBCD',
  street: '#FFFFFF',
  avenue: '#FFFFFF',
  motorway: '#FBDF9B',
  rail: '#DFDCD3',
  border: '#CDC8BA',
  label: '#6B6B70',
  halo: '#FFFFFF',
};

export type MapPalette = typeof DAY_PALETTE;

export const NIGHT_PALETTE: MapPalette = {
  land: '#1D2026',
  water: '#14304A',
  park: '#1C3228',
  sand: '#2E2D28',
  street: '#2C3038',
  avenue: '#3A3F4A',
  motorway: '#635538',
  rail: '#282B32',
  border: '#434956',
  label: '#A4A9B3',
  halo: '#16181D',
};
