import { findDevelopmentSources } from './bundle-sources';

it.each(['/dev/billing.fake.ts', '/test/fakes/clock.fake.ts', '/app/index.test.tsx'])(
  'reports %s',
  (source) => {
    expect(findDevelopmentSources({ sources: ['/index.ts', source] })).toEqual([source]);
  },
);

it.each(['/src/infrastructure/platform/device-clock.ts', '/node_modules/library/dev/index.js'])(
  'accepts %s',
  (source) => {
    expect(findDevelopmentSources({ sources: ['/index.ts', source] })).toEqual([]);
  },
);

it('throws when the paths are not relative to the repository root', () => {
  const sources = ['/home/build/index.ts', '/home/build/dev/billing.fake.ts'];

  expect(() => findDevelopmentSources({ sources })).toThrow('sources must include "/index.ts"');
});
