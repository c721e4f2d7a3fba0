import {
  type Context,
  fillEllipse,
  fillGradient,
  fillPath,
  type SceneRenderer,
  strokePath,
} from './canvas-shapes';

const TABLE_Y = 510;

function drawSunlitTable(context: Context, wallColors: string[]): void {
  fillGradient(context, wallColors, 0, TABLE_Y);
  fillPath(
    context,
    '#FFF6DC4D',
    'M520 40l170 30v170l-170 -30zM706 73l170 30v170l-170 -30zM520 226l170 30v170l-170 -30zM706 259l170 30v170l-170 -30z',
  );
  fillGradient(context, ['#C99A68', '#96673F'], TABLE_Y);
  strokePath(context, '#6B452433', 3, 'M0 570H960M0 648H960M0 742H960');
  fillEllipse(context, '#3D25102E', [440, 650], 260, 42);
}

export function createTeaScene(wallColors: string[], cupColor: string): SceneRenderer {
  return (context) => {
    drawSunlitTable(context, wallColors);
    fillEllipse(context, '#F7F1E3', [480, 622], 220, 44);
    fillEllipse(context, '#E2D8C2', [480, 618], 110, 20);
    strokePath(context, cupColor, 24, 'M608 440C730 410 716 560 570 560');
    fillPath(context, cupColor, 'M336 400C336 550 390 626 480 626S624 550 624 400Z');
    fillEllipse(context, '#FBF7EC', [480, 400], 144, 32);
    fillEllipse(context, '#9C5B2B', [480, 405], 124, 22);
    strokePath(
      context,
      '#FFFFFF66',
      12,
      'M446 340C400 280 490 250 446 180M514 340C480 296 548 270 516 220',
    );
  };
}

export function createFruitScene(
  wallColors: string[],
  fruitColor: string,
  bowlColor: string,
): SceneRenderer {
  return (context, getRandom) => {
    drawSunlitTable(context, wallColors);
    fillEllipse(context, '#3F6B45', [520, 268], 62, 22, -0.8);
    fillEllipse(context, '#5B8656', [432, 272], 54, 19, 0.7);
    const centers: [number, number][] = [
      [415, 360],
      [545, 356],
      [345, 445],
      [615, 445],
      [480, 440],
    ];
    for (const [x, y] of centers) {
      const rotation = getRandom(-0.6, 0.6);
      fillEllipse(context, '#5A3A0030', [x - 4, y + 4], 82, 68, rotation);
      fillEllipse(context, fruitColor, [x, y], 78, 64, rotation);
      fillEllipse(context, '#FFFFFF4D', [x + 24, y - 26], 24, 12, 0.5);
    }
    fillPath(context, bowlColor, 'M244 462C260 590 350 648 480 648S700 590 716 462Z');
    strokePath(context, '#FFFFFF59', 6, 'M272 504H688M288 530H672');
  };
}
