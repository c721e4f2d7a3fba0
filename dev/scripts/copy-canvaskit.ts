import { copyFileSync } from 'node:fs';

copyFileSync(
  require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
  'dev/public/canvaskit.wasm',
);
