const STEP_METHODS = {
  archiver: ['createArchive', 'listEntries', 'extractArchive'],
  fileSystem: [
    'createDirectory',
    'listDirectory',
    'deleteDirectory',
    'copyFile',
    'moveFile',
    'deleteFile',
    'readTextFile',
    'writeTextFile',
    'computeMd5',
  ],
  keyValueStore: ['getAllKeys', 'getItem', 'setItem', 'removeItem'],
  sqlConnection: ['executeScript', 'runStatement', 'queryRows'],
};

/**
 * Numbers each storage call of `operation` from 0, and rejects those that `shouldFail` selects.
 * Returns how the operation settled, and a description of each call.
 */
export async function runWithFailures(runtime, operation, shouldFail) {
  const steps = [];
  let isRunning = true;
  for (const [serviceName, methodNames] of Object.entries(STEP_METHODS)) {
    const service = runtime[serviceName];
    for (const methodName of methodNames) {
      const method = service[methodName].bind(service);
      service[methodName] = async (...args) => {
        if (!isRunning) return method(...args);
        steps.push(`${methodName} ${args[0]}`);
        if (shouldFail(steps.length - 1)) throw new Error('Injected failure');
        return method(...args);
      };
    }
  }
  const [{ status }] = await Promise.allSettled([operation(runtime)]);
  isRunning = false;
  return { status, steps };
}
