export type Context = CanvasRenderingContext2D;

export const WIDTH = 720;
export const HEIGHT = 540;

export interface Circle {
  x: number;
  y: number;
  radius: number;
}

export function fillCircle(
  context: Context,
  { x, y, radius }: Circle,
  fill: string | CanvasGradient,
): void {
  context.fillStyle = fill;
  context.beginPath();
  context.arc(x, y, radius, 0, 2 * Math.PI);
  context.fill();
}

/** Fills `circle` with a `#RRGGBBAA` colour that fades out from `solidFraction` of its radius. */
export function fillSoftCircle(
  context: Context,
  circle: Circle,
  color: string,
  solidFraction: number,
): void {
  const { x, y, radius } = circle;
  const gradient = context.createRadialGradient(x, y, 0, x, y, radius);
  gradient.addColorStop(solidFraction, color);
  gradient.addColorStop(1, `${color.slice(0, 7)}00`);
  fillCircle(context, circle, gradient);
}

/** Draws `art` over `circle`, turned by `angle` radians. */
export function drawArt(
  context: Context,
  art: CanvasImageSource,
  { x, y, radius }: Circle,
  angle = 0,
): void {
  context.save();
  context.translate(x, y);
  context.rotate(angle);
  context.drawImage(art, -radius, -radius, 2 * radius, 2 * radius);
  context.restore();
}
