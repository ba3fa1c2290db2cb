/** Builds the release bundle of each platform as the native builds do, and checks what it contains. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

const PLATFORMS = ['ios', 'android'] as const;
const MAX_BYTECODE_BYTE_COUNT = 6_000_000;
const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function runCommand(executable: string, args: string[]): void {
  execFileSync(executable, args, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}

function buildBundle(platform: string, bundlePath: string): void {
  runCommand(process.execPath, [
    require.resolve('expo/bin/cli'),
    'export:embed',
    ...['--platform', platform],
    ...['--entry-file', 'index.js'],
    ...['--dev', 'false'],
    // hermesc optimizes the bundle itself.
    ...['--minify', 'false'],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', `${bundlePath}.map`],
    ...['--assets-dest', path.dirname(bundlePath)],
  ]);
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}.`);
  }
  runCommand(require.resolve(`hermes-compiler/hermesc/${hermescPath}`), [
    '-O',
    '-w',
    '-emit-binary',
    // Moves the debug information out of the bytecode.
    '-output-source-map',
    ...['-out', bytecodePath],
    bundlePath,
  ]);
}

/** Returns the bundle's own source files, relative to the project and with `/` separators. */
function readProjectSources(sourceMapPath: string): string[] {
  const { sources } = sourceMapSchema.parse(
    JSON.parse(readFileSync(sourceMapPath, 'utf8')),
  );
  return sources
    .map(source => source.replace(PROJECT_DIRECTORY, ''))
    .map(source => source.replaceAll('\\', '/').replace(/^\//, ''))
    .filter(source => !source.includes('node_modules/'));
}

function assertReleaseSources(sourceMapPath: string): void {
  const sources = readProjectSources(sourceMapPath);
  // A change in the format of the paths would otherwise disable the check below.
  if (!sources.includes('src/App.tsx')) {
    throw new Error(`${sourceMapPath} does not list src/App.tsx.`);
  }
  const forbiddenSources = sources.filter(source =>
    /^(dev|test|e2e)\/|\.test\.|fake/i.test(source),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development code: ${forbiddenSources.join(', ')}`,
    );
  }
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

for (const platform of PLATFORMS) {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'out', platform);
  const bundlePath = path.join(outputDirectory, 'main.jsbundle');
  const bytecodePath = path.join(outputDirectory, 'main.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  buildBundle(platform, bundlePath);
  assertReleaseSources(`${bundlePath}.map`);
  compileBytecode(bundlePath, bytecodePath);

  const bundleByteCount = statSync(bundlePath).size;
  const bytecodeByteCount = statSync(bytecodePath).size;
  console.log(
    `${platform}: JavaScript ${formatMegabytes(bundleByteCount)}, bytecode ${formatMegabytes(bytecodeByteCount)}`,
  );
  if (bytecodeByteCount >= MAX_BYTECODE_BYTE_COUNT) {
    throw new Error(
      `${bytecodePath} must be under ${formatMegabytes(MAX_BYTECODE_BYTE_COUNT)}.`,
    );
  }
}
