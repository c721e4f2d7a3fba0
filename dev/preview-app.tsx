import './stand-ins/react-native-polyfills';

import { type ReactNode, useEffect, useState } from 'react';

import { AppRoot } from '@/application/app-root';
import type { Services } from '@/application/runtime/services';

import { createPreviewServices } from './create-preview-services';
import type { PreviewParameters } from './preview-parameters';
import { seedJournal } from './seed/seed-journal';

const routeContext = require.context('../app');

const DATABASE_LOCK_NAME = 'rosemary-database';

/** Resolves once this tab owns the database, which expo-sqlite cannot open in two tabs. */
async function acquireDatabaseLock(onBlocked: () => void): Promise<void> {
  const { held = [] } = await navigator.locks.query();
  if (held.some(({ name }) => name === DATABASE_LOCK_NAME)) onBlocked();
  return new Promise((resolve) => {
    void navigator.locks.request(DATABASE_LOCK_NAME, () => {
      resolve();
      // The lock is held until the tab closes.
      return new Promise(() => undefined);
    });
  });
}

async function preparePreview(
  parameters: PreviewParameters,
  onBlocked: () => void,
): Promise<Services> {
  await acquireDatabaseLock(onBlocked);
  if (parameters.seed) {
    await seedJournal(
      await createPreviewServices({ ...parameters, storage: 'available' }),
      parameters,
    );
  }
  return createPreviewServices(parameters);
}

export function PreviewApp({ parameters }: { parameters: PreviewParameters }): ReactNode {
  const [services, setServices] = useState<Services>();
  const [isBlocked, setIsBlocked] = useState(false);

  useEffect(() => {
    void preparePreview(parameters, () => setIsBlocked(true)).then(setServices);
  }, [parameters]);

  if (services) return <AppRoot services={services} routeContext={routeContext} />;
  return isBlocked && <p className="message">Waiting for the other Rosemary tab to close.</p>;
}
