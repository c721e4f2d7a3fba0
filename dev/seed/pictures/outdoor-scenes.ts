import {
  fillEllipse,
  fillGlow,
  fillGradient,
  fillPath,
  HEIGHT,
  type SceneRenderer,
  strokePath,
  WIDTH,
} from './canvas-shapes';

const SUN_COLOR = '#FFF4D6';
const HORIZON_Y = 440;

export function createSeaScene(skyColors: string[], waterColors: string[]): SceneRenderer {
  return (context, getRandom) => {
    const sun: [number, number] = [getRandom(500, 620), getRandom(240, 400)];
    fillGradient(context, skyColors, 0, HORIZON_Y);
    fillGlow(context, SUN_COLOR, sun, 340);
    fillEllipse(context, SUN_COLOR, sun, 62);
    for (let index = 0; index < 12; index += 1) {
      fillEllipse(
        context,
        '#FFFFFF22',
        [getRandom(0, WIDTH), getRandom(50, 330)],
        getRandom(90, 240),
        13,
      );
    }
    fillGradient(context, waterColors, HORIZON_Y);
    for (let index = 0; index < 130; index += 1) {
      const depth = getRandom(4, HEIGHT - HORIZON_Y);
      const y = HORIZON_Y + depth;
      const glintX = sun[0] + getRandom(-1, 1) * (30 + depth * 0.35);
      fillEllipse(context, `${SUN_COLOR}55`, [glintX, y], getRandom(10, 50), 1 + depth / 130);
      fillEllipse(context, '#FFFFFF16', [getRandom(0, WIDTH), y], getRandom(30, 110), 2);
    }
    context.translate(getRandom(290, 400), getRandom(490, 560));
    fillPath(context, '#FFFBF0', 'M4 -150Q52 -80 66 -14H4ZM-4 -122L-54 -14H-4Z');
    fillPath(context, '#2E3B47', 'M-66 -6H78L54 16H-44Z');
  };
}

/** `ridgeColors` run from the farthest ridge to the nearest. */
export function createHillScene(skyColors: string[], ridgeColors: string[]): SceneRenderer {
  return (context, getRandom) => {
    const sun: [number, number] = [getRandom(320, 640), getRandom(190, 270)];
    fillGradient(context, skyColors, 0, 520);
    fillGlow(context, SUN_COLOR, sun, 320);
    fillEllipse(context, SUN_COLOR, sun, 56);
    ridgeColors.forEach((color, index) => {
      const phase = getRandom(0, 6);
      const getRidgeY = (x: number): number =>
        360 + index * 110 + 42 * Math.sin(x / 190 + phase) + 14 * Math.sin(x / 71 + phase * 2);
      const points = Array.from(
        { length: WIDTH / 8 + 1 },
        (_, step) => `${step * 8} ${getRidgeY(step * 8)}`,
      );
      fillPath(context, color, `M${points.join('L')}V${HEIGHT}H0Z`);
      for (let treeIndex = 0; treeIndex < index * 5; treeIndex += 1) {
        const x = getRandom(0, WIDTH);
        const height = getRandom(14, 26) * index;
        fillEllipse(context, color, [x, getRidgeY(x) - height * 0.6], height * 0.24, height);
      }
    });
  };
}

export function createFlowerScene(
  backgroundColors: string[],
  petalColor: string,
  centerColor: string,
): SceneRenderer {
  return (context, getRandom) => {
    fillGradient(context, backgroundColors);
    fillGlow(context, SUN_COLOR, [getRandom(200, 760), 40], 460);
    for (let index = 0; index < 50; index += 1) {
      fillEllipse(
        context,
        `${petalColor}26`,
        [getRandom(0, WIDTH), getRandom(100, HEIGHT)],
        getRandom(14, 52),
      );
    }
    for (let index = 0; index < 22; index += 1) {
      const [x, y, size] = [
        getRandom(30, WIDTH - 30),
        170 + index * 22 + getRandom(-50, 50),
        12 + index * 1.6,
      ];
      strokePath(
        context,
        '#3C6142',
        size / 7,
        `M${x} ${y}Q${x + getRandom(-50, 50)} ${y + 200} ${x + getRandom(-40, 40)} ${HEIGHT}`,
      );
      const rotation = getRandom(0, 1);
      for (let petalIndex = 0; petalIndex < 9; petalIndex += 1) {
        const angle = rotation + (petalIndex * 2 * Math.PI) / 9;
        const center: [number, number] = [x + Math.cos(angle) * size, y + Math.sin(angle) * size];
        fillEllipse(context, `${petalColor}E0`, center, size * 0.85, size * 0.38, angle);
      }
      fillEllipse(context, centerColor, [x, y], size * 0.42);
    }
  };
}
