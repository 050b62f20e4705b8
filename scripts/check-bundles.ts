import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { findBundleProblems } from './find-bundle-problems';
import { runExpo } from './run-expo';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
const PLATFORMS = ['ios', 'android'];
// hermes-compiler ships no binary for Arm Linux.
const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function checkBundle(platform: string): void {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundleName = fs.readdirSync(bundleDirectory).find((name) => !name.endsWith('.map'));
  if (!bundleName) throw new Error(`${bundleDirectory} contains no bundle`);

  const bundlePath = path.join(bundleDirectory, bundleName);
  const { sources } = sourceMapSchema.parse(
    JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8')),
  );
  const bytecodeBytes = CAN_COMPILE_BYTECODE ? fs.statSync(bundlePath).size : null;
  const sizeReport =
    bytecodeBytes === null
      ? 'size check skipped: Hermes has no compiler for Arm Linux'
      : `${(bytecodeBytes / 1e6).toFixed(2)} MB of Hermes bytecode`;
  console.log(`${platform}: ${sources.length} modules, ${sizeReport}`);

  for (const problem of findBundleProblems(sources, bytecodeBytes)) {
    console.error(`${platform}: ${problem}`);
    process.exitCode = 1;
  }
}

execFileSync('npm', ['run', 'build:corpus'], { cwd: PROJECT_DIRECTORY, stdio: 'inherit' });
runExpo(
  [
    ...['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
    ...process.argv.slice(2),
  ],
  PROJECT_DIRECTORY,
);
PLATFORMS.forEach(checkBundle);
