const MAX_BYTECODE_BYTES = 8_000_000;
const DEVELOPMENT_SOURCE = /^\/(dev|test)\/|\/node_modules\/sql\.js\//;
/** Also shows that paths are relative to the project root, as `DEVELOPMENT_SOURCE` assumes. */
const REQUIRED_SOURCE = '/src/platform/native/native-adapters.ts';

/** `sources` are the paths in a bundle's source map. A `null` size skips the size check. */
export function findBundleProblems(
  sources: readonly string[],
  bytecodeBytes: number | null,
): string[] {
  const problems = sources
    .filter((source) => DEVELOPMENT_SOURCE.test(source))
    .map((source) => `the bundle contains ${source}`);
  if (!sources.includes(REQUIRED_SOURCE)) problems.push(`the bundle lacks ${REQUIRED_SOURCE}`);
  if (bytecodeBytes !== null && bytecodeBytes > MAX_BYTECODE_BYTES) {
    problems.push(`the bytecode has ${bytecodeBytes} bytes; the limit is ${MAX_BYTECODE_BYTES}`);
  }
  return problems;
}
