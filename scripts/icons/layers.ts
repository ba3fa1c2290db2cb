import type { AppIconName } from '../../src/domain/appearance';
import {
  drawBasilLeaves,
  drawGingham,
  drawNightSky,
  drawStreetMap,
  drawSunburst,
} from './backgrounds';
import { drawMark, drawMarkShadow } from './mark';

/** The SVG fragments of one app icon. */
interface IconLayers {
  background: string;
  foreground: string;
}

export const ICON_LAYERS: Record<AppIconName, IconLayers> = {
  classic: {
    background: drawStreetMap(),
    foreground:
      drawMarkShadow('#00286B') +
      drawMark({
        pin: ['#FFFFFF', '#EAF3FF'],
        rimLine: '#9CC8FF',
        well: ['#BFDBFF', '#DDECFF'],
        cutlery: '#006AE0',
      }),
  },
  midnight: {
    background: drawNightSky(),
    foreground:
      drawMarkShadow('#000000') +
      drawMark({
        pin: ['#FFE9A8', '#D39A2F'],
        rimLine: '#A9761C',
        well: ['#0B0E2A', '#1F2558'],
        cutlery: '#FBDF94',
      }),
  },
  tomato: {
    background: drawGingham(),
    foreground:
      drawMarkShadow('#6B0D08') +
      drawMark({
        pin: ['#F5473A', '#BD1710'],
        rimLine: '#FFD9CF',
        well: ['#FFEDE3', '#FFFFFF'],
        cutlery: '#CE2118',
      }),
  },
  basil: {
    background: drawBasilLeaves(),
    foreground:
      drawMarkShadow('#011C0F') +
      drawMark({
        pin: ['#FFFEF6', '#F0F1DA'],
        rimLine: '#8CCB93',
        well: ['#C6E5BA', '#E0F1D1'],
        cutlery: '#0B6B3E',
      }),
  },
  saffron: {
    background: drawSunburst(),
    foreground:
      drawMarkShadow('#7A3300') +
      drawMark({
        pin: ['#6B2412', '#3A0F06'],
        rimLine: '#FFB92E',
        well: ['#FFE9B5', '#FFF8E3'],
        cutlery: '#55190B',
      }),
  },
};

/** The mark without a background, in colours that read on white and on black. */
export const LAUNCH_LOGO = drawMark({
  pin: ['#2E97FF', '#005BD1'],
  rimLine: '#9CC8FF',
  well: ['#E3F0FF', '#FFFFFF'],
  cutlery: '#006AE0',
});
