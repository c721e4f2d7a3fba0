const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

async function loadSqlite() {
  const { default: initializeSqlite } = await import('@sqlite.org/sqlite-wasm');
  const sqlite = await initializeSqlite();
  // sqlite-wasm logs each failed statement before it throws; tests assert on the thrown error.
  sqlite.config.warn = () => {};
  return sqlite;
}

let wasmModules;

/** Exposes SQLite and CanvasKit as globals. Each worker process loads them once. */
module.exports = class WasmEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    wasmModules ??= Promise.all([loadSqlite(), initializeCanvasKit()]);
    [this.global.sqlite, this.global.CanvasKit] = await wasmModules;
  }
};
