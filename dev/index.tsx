import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';
import { lazy, type ReactNode } from 'react';

import { clearUrlParameters, readPreviewParameters } from './preview-parameters';
import { PreviewShell } from './preview-shell';

const MIN_SHELL_WIDTH = 760;

// Expo Router captures the URL when it is imported, so the parameters are removed first.
const initialUrl = location.href;
const parameters = readPreviewParameters();
clearUrlParameters();

document.body.classList.toggle('framed', window.parent !== window);

// Skia reads the CanvasKit global when it is imported, so the app is imported afterwards.
const PreviewApp = lazy(async () => {
  performance.mark('canvaskit:start');
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  performance.measure('wasm', 'canvaskit:start');
  return { default: (await import('./preview-app')).PreviewApp };
});

function PreviewRoot(): ReactNode {
  if (window.innerWidth >= MIN_SHELL_WIDTH)
    return <PreviewShell initialUrl={initialUrl} parameters={parameters} />;
  return <PreviewApp parameters={parameters} />;
}

registerRootComponent(PreviewRoot);
