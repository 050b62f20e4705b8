import { findBundleProblems } from './find-bundle-problems';

const SOURCES = ['/src/platform/native/native-adapters.ts', '/node_modules/library/dev/index.js'];

test.each([8_000_000, null])(
  'accepts a phone bundle whose bytecode size is %s',
  (bytecodeBytes) => {
    expect(findBundleProblems(SOURCES, bytecodeBytes)).toEqual([]);
  },
);

test.each([
  '/dev/index.tsx',
  '/test/fakes/fake-billing.ts',
  '/node_modules/sql.js/dist/sql-wasm.js',
])('reports the development source %s', (source) => {
  expect(findBundleProblems([...SOURCES, source], null)).toEqual([expect.stringContaining(source)]);
});

test('reports bytecode over 8 MB', () => {
  expect(findBundleProblems(SOURCES, 8_000_001)).toEqual([
    expect.stringContaining('8000001 bytes'),
  ]);
});

test('reports a bundle without the native adapters', () => {
  expect(findBundleProblems([], null)).toEqual([expect.stringContaining('native-adapters.ts')]);
});
