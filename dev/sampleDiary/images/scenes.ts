import type { Random } from '../../random';
import {
  drawArt,
  fillCircle,
  fillSoftCircle,
  HEIGHT,
  WIDTH,
  type Circle,
  type Context,
} from './drawing';
import type { Table } from './tables';

interface Scene {
  table: Table;
  random: Random;
  art: CanvasImageSource;
  sideArt: [CanvasImageSource, CanvasImageSource];
  portionCount: number;
}

const PLATE: Circle = { x: WIDTH / 2, y: HEIGHT / 2, radius: 246 };
const HORIZON_Y = 310;
const SEASONING_COLORS = ['#3E8E41', '#6DB33F', '#C0392B'];

function drawTable(context: Context, { table, random }: Scene): void {
  context.fillStyle = table.color;
  context.fillRect(0, 0, WIDTH, HEIGHT);
  table.drawTexture(context, random);
}

function drawNapkin(context: Context, { table, random }: Scene): void {
  context.save();
  context.translate(110, 370);
  context.rotate(random() * 0.7 - 0.5);
  context.fillStyle = '#00000026';
  context.fillRect(-144, -162, 300, 400);
  context.fillStyle = table.accentColor;
  context.fillRect(-150, -170, 300, 400);
  context.fillStyle = '#FFFFFF66';
  context.fillRect(-150, -146, 300, 8);
  context.fillRect(-150, -130, 300, 3);
  context.restore();
}

function drawPlate(context: Context, { table, random }: Scene): void {
  const { x, y, radius } = PLATE;
  const shadow = { x: x + 10, y: y + 16, radius: radius + 22 };
  fillSoftCircle(context, shadow, '#00000073', 0.84);
  fillCircle(context, PLATE, table.plateColor);
  fillCircle(context, { x, y, radius: radius - 10 }, table.accentColor);
  fillCircle(context, { x, y, radius: radius - 14 }, table.plateColor);
  fillCircle(context, { x, y, radius: radius - 44 }, '#00000017');
  const well = { x: x + 3, y: y + 5, radius: radius - 51 };
  fillCircle(context, well, table.plateColor);
  for (const color of SEASONING_COLORS) {
    for (let index = 0; index < 14; index++) {
      const angle = random() * 2 * Math.PI;
      const distance = 110 + random() * 80;
      const fleck = {
        x: x + distance * Math.cos(angle),
        y: y + distance * Math.sin(angle),
        radius: 1.5 + random() * 3,
      };
      fillCircle(context, fleck, color);
    }
  }
}

function drawLyingArt(
  context: Context,
  art: CanvasImageSource,
  circle: Circle,
  angle: number,
): void {
  const shadow = { ...circle, x: circle.x + 6, y: circle.y + 16 };
  fillSoftCircle(context, shadow, '#30100047', 0.4);
  drawArt(context, art, circle, angle);
}

/** A plate seen from above, with the portions in a ring. */
export function drawPlateScene(context: Context, scene: Scene): void {
  const { art, sideArt, portionCount, random } = scene;
  drawTable(context, scene);
  drawNapkin(context, scene);
  drawPlate(context, scene);
  drawLyingArt(context, sideArt[0], { x: 648, y: 96, radius: 88 }, 0.2);
  drawLyingArt(context, sideArt[1], { x: 66, y: 440, radius: 66 }, -0.3);

  const radius = 178 / portionCount ** 0.42;
  const ringRadius = portionCount === 1 ? 0 : 205 - radius;
  for (let index = 0; index < portionCount; index++) {
    const angle = (2 * Math.PI * index) / portionCount - 2.2;
    const x = PLATE.x + ringRadius * Math.cos(angle);
    const y = PLATE.y + ringRadius * Math.sin(angle);
    drawLyingArt(context, art, { x, y, radius }, (random() - 0.5) * 0.6);
  }
}

function drawStandingArt(
  context: Context,
  art: CanvasImageSource,
  circle: Circle,
): void {
  context.save();
  context.translate(circle.x + 8, circle.y + circle.radius * 0.86);
  context.scale(1, 0.2);
  fillSoftCircle(context, { ...circle, x: 0, y: 0 }, '#00000080', 0.3);
  context.restore();
  drawArt(context, art, circle);
}

/** A bowl or a glass seen from the side, against a room's blurred lights. */
export function drawTabletopScene(context: Context, scene: Scene): void {
  const { art, sideArt, table, random } = scene;
  context.fillStyle = table.wallColor;
  context.fillRect(0, 0, WIDTH, HORIZON_Y);
  fillSoftCircle(context, { x: 360, y: 230, radius: 330 }, '#FFD9A066', 0);
  for (let index = 0; index < 16; index++) {
    const radius = 16 + random() * 34;
    const light = { x: random() * WIDTH, y: random() * 220, radius };
    fillSoftCircle(context, light, '#FFE2A840', 0.7);
  }

  context.save();
  context.translate(0, HORIZON_Y);
  context.scale(1, 1 - HORIZON_Y / HEIGHT);
  context.beginPath();
  context.rect(0, 0, WIDTH, HEIGHT);
  context.clip();
  drawTable(context, scene);
  context.restore();

  drawStandingArt(context, sideArt[0], { x: 600, y: 300, radius: 98 });
  drawStandingArt(context, art, { x: 352, y: 272, radius: 200 });
  drawStandingArt(context, sideArt[1], { x: 112, y: 408, radius: 68 });
}
