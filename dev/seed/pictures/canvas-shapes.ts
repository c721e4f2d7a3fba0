export const WIDTH = 960;
export const HEIGHT = 800;

export type Context = OffscreenCanvasRenderingContext2D;
/** Returns a value in [min, max). */
export type RandomSource = (min: number, max: number) => number;
export type SceneRenderer = (context: Context, getRandom: RandomSource) => void;

/** Fills the rows from `top` to `bottom` with a vertical gradient. */
export function fillGradient(
  context: Context,
  colors: readonly string[],
  top = 0,
  bottom = HEIGHT,
): void {
  const gradient = context.createLinearGradient(0, top, 0, bottom);
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  context.fillStyle = gradient;
  context.fillRect(0, top, WIDTH, bottom - top);
}

export function fillEllipse(
  context: Context,
  color: string,
  [x, y]: [number, number],
  radiusX: number,
  radiusY = radiusX,
  rotation = 0,
): void {
  context.fillStyle = color;
  context.beginPath();
  context.ellipse(x, y, radiusX, radiusY, rotation, 0, 2 * Math.PI);
  context.fill();
}

/** `color` is `#RRGGBB`. */
export function fillGlow(
  context: Context,
  color: string,
  [x, y]: [number, number],
  radius: number,
): void {
  const gradient = context.createRadialGradient(x, y, 0, x, y, radius);
  gradient.addColorStop(0, `${color}CC`);
  gradient.addColorStop(1, `${color}00`);
  context.fillStyle = gradient;
  context.fillRect(x - radius, y - radius, 2 * radius, 2 * radius);
}

export function fillPath(context: Context, color: string, svgPath: string): void {
  context.fillStyle = color;
  context.fill(new Path2D(svgPath));
}

export function strokePath(context: Context, color: string, width: number, svgPath: string): void {
  Object.assign(context, { strokeStyle: color, lineWidth: width, lineCap: 'round' });
  context.stroke(new Path2D(svgPath));
}
