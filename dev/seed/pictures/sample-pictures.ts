import { HEIGHT, type RandomSource, WIDTH } from './canvas-shapes';
import { createFlowerScene, createHillScene, createSeaScene } from './outdoor-scenes';
import { createFruitScene, createTeaScene } from './table-scenes';

const SCENES = {
  daisies: createFlowerScene(['#D9E3B4', '#7FA26B', '#35603F'], '#FFFDF4', '#E2AE3C'),
  cosmos: createFlowerScene(['#F6E3CE', '#B4BD92', '#55764F'], '#E88FA6', '#F3CB5A'),
  asters: createFlowerScene(['#CFE0E6', '#8FB0A0', '#3E6552'], '#B3A2E6', '#F0C550'),
  sunset: createSeaScene(['#6F7FA8', '#E3A493', '#FBD596'], ['#B98C8A', '#39476B']),
  harbor: createSeaScene(['#7FB2D3', '#E4EFEA'], ['#7DB5BA', '#2A6A80']),
  dawn: createSeaScene(['#C5C4DF', '#FBE0CB'], ['#B7C3CD', '#5E8196']),
  valley: createHillScene(['#BCD6D8', '#F8EBC8'], ['#B3C9B4', '#86AB90', '#54836A', '#2C5845']),
  autumn: createHillScene(['#EBB98F', '#FBE8BE'], ['#E3B585', '#C98D5E', '#9C6144', '#5E3D33']),
  tea: createTeaScene(['#9DB5A2', '#C4D2B8'], '#2F5F70'),
  coffee: createTeaScene(['#E2C9A6', '#EFDFC2'], '#B4573F'),
  lemons: createFruitScene(['#7E9DB4', '#B3C8D0'], '#F3CE48', '#2C4A78'),
} as const;

export type PictureName = keyof typeof SCENES;
export const PICTURE_NAMES = Object.keys(SCENES) as PictureName[];

/** A Lehmer generator, so that a picture is the same in every screenshot. */
function createRandomSource(seed: number): RandomSource {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return (min, max) => {
    state = (state * 48_271) % modulus;
    return min + (state / modulus) * (max - min);
  };
}

export function renderSamplePicture(name: PictureName): Promise<Blob> {
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  // willReadFrequently selects the software renderer, which avoids a slow GPU readback.
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('OffscreenCanvas has no "2d" context');
  SCENES[name](context, createRandomSource(104_729 * (PICTURE_NAMES.indexOf(name) + 1)));
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
}
