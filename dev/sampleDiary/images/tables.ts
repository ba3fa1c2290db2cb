import type { Random } from '../../random';
import { fillCircle, HEIGHT, WIDTH, type Context } from './drawing';

function drawWood(context: Context, random: Random): void {
  context.fillStyle = '#2B12001A';
  for (let index = 0; index < 110; index++) {
    const length = 120 + random() * 420;
    const x = random() * WIDTH - length / 2;
    context.fillRect(x, random() * HEIGHT, length, 1 + random() * 2);
  }
  context.fillStyle = '#2B12004D';
  for (let y = 70; y < HEIGHT; y += 135) {
    context.fillRect(0, y, WIDTH, 3);
  }
}

function drawGingham(context: Context): void {
  context.fillStyle = '#FFFFFF70';
  for (let offset = 0; offset < WIDTH; offset += 88) {
    context.fillRect(offset, 0, 44, HEIGHT);
    context.fillRect(0, offset, WIDTH, 44);
  }
}

function drawTiles(context: Context): void {
  context.fillStyle = '#FFFFFF38';
  for (let offset = 40; offset < WIDTH; offset += 108) {
    context.fillRect(offset, 0, 4, HEIGHT);
    context.fillRect(0, offset, WIDTH, 4);
  }
}

function drawTerrazzo(context: Context, random: Random): void {
  for (const color of ['#C9714B66', '#4D7A6855', '#FFFFFF99']) {
    for (let index = 0; index < 70; index++) {
      const radius = 2 + random() * random() * 11;
      const chip = { x: random() * WIDTH, y: random() * HEIGHT, radius };
      fillCircle(context, chip, color);
    }
  }
}

export interface Table {
  color: string;
  drawTexture: (context: Context, random: Random) => void;
  plateColor: string;
  /** The napkin, and the line on the plate's rim. */
  accentColor: string;
  wallColor: string;
}

// prettier-ignore
export const TABLES: Table[] = [
  { color: '#6B4028', drawTexture: drawWood, plateColor: '#FBF7EF', accentColor: '#2F5D50', wallColor: '#23403A' },
  { color: '#C9463D', drawTexture: drawGingham, plateColor: '#FFFFFF', accentColor: '#27496D', wallColor: '#4A2A1C' },
  { color: '#D2A26B', drawTexture: drawWood, plateColor: '#2C3A47', accentColor: '#E9DCC3', wallColor: '#1F6F6B' },
  { color: '#17807E', drawTexture: drawTiles, plateColor: '#FFF6E5', accentColor: '#E8743B', wallColor: '#C8602F' },
  { color: '#3A2A24', drawTexture: drawWood, plateColor: '#DCE9E2', accentColor: '#B5382E', wallColor: '#7D1F1F' },
  { color: '#EFE3D3', drawTexture: drawTerrazzo, plateColor: '#3F7C85', accentColor: '#F2C14E', wallColor: '#D98A6C' },
  { color: '#24457A', drawTexture: drawTiles, plateColor: '#FFFFFF', accentColor: '#E3B23C', wallColor: '#DBA23B' },
  { color: '#2A2D31', drawTexture: drawTerrazzo, plateColor: '#F3EBDD', accentColor: '#A8433A', wallColor: '#35486B' },
  { color: '#5E8C61', drawTexture: drawGingham, plateColor: '#FFFDF7', accentColor: '#C8553D', wallColor: '#2E4634' },
];
