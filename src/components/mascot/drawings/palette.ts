/** Artwork colours, identical in both themes. */
export const ART_COLORS = {
  ink: '#2B1F24',
  highlight: '#FFFDF7',
  rose: '#E9586B',
  pink: '#FA9AA0',
  palePink: '#FFD3CC',
  leaf: '#4E9F78',
  paleLeaf: '#86C79A',
  bubble: '#9AD6D2',
  paleBubble: '#CDEDE5',
  eggTail: '#F49C72',
  scarf: '#2F9195',
  scarfShade: '#1F7479',
  sleepMark: '#4F9FC4',
};

export const ADULT_PALETTE = {
  skin: '#F6976A',
  shade: '#E27650',
  belly: '#FFE3BF',
  paw: '#F9AE86',
  spot: '#FFEFCF',
  cheek: '#F4776C',
  nostril: '#E27650',
  gill: ART_COLORS.rose,
  gillVein: ART_COLORS.pink,
};
export type MascotPalette = typeof ADULT_PALETTE;

export const LARVA_PALETTE: MascotPalette = {
  ...ADULT_PALETTE,
  skin: '#F9AE86',
  shade: '#EE9168',
  cheek: '#F7857E',
};

export const ELDER_PALETTE: MascotPalette = {
  skin: '#EC8655',
  shade: '#CF653F',
  belly: '#FDDDB0',
  paw: '#F6A378',
  spot: '#FFDB8E',
  cheek: '#E2645A',
  nostril: '#CF653F',
  gill: '#EDB24E',
  gillVein: '#FFE9B8',
};
