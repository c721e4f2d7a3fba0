// Exports the iOS and Android release bundles, and fails if either contains development code.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { findDevelopmentSources, type SourceMap } from './bundle-sources';

const PLATFORMS = ['ios', 'android'] as const;
const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/bundles');

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function exportBundles(): void {
  const options = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', OUTPUT_DIRECTORY, '--source-maps'],
    // The Hermes compiler has no Linux build for Arm.
    ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}

function readOutputJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

exportBundles();

const { fileMetadata } = readOutputJson<ExportMetadata>('metadata.json');
for (const platform of PLATFORMS) {
  const sourceMap = readOutputJson<SourceMap>(`${fileMetadata[platform].bundle}.map`);
  const developmentSources = findDevelopmentSources(sourceMap);
  if (developmentSources.length > 0) {
    console.error(`${platform}: the bundle contains ${developmentSources.join(', ')}`);
    process.exitCode = 1;
  } else {
    console.log(`${platform}: ${sourceMap.sources.length} source files, no development code`);
  }
}
