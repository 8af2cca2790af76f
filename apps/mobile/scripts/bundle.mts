// Runs the steps of a release build that need no native SDK, and checks their output.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { join, relative, sep } from 'node:path';

const MAX_BYTECODE_BYTES = 6_000_000;
const DEV_OR_TEST_PATH = /^(apps|packages)\/[^/]+\/(dev\/|test\/|src\/.*\.test\.tsx?$)/;

const APP_DIRECTORY = join(import.meta.dirname, '..');
const WORKSPACE_DIRECTORY = join(APP_DIRECTORY, '../..');
const OUTPUT_DIRECTORY = join(APP_DIRECTORY, 'build');
const REACT_NATIVE_CLI_PATH = join(WORKSPACE_DIRECTORY, 'node_modules/react-native/cli.js');
const HERMESC_DIRECTORY = join(WORKSPACE_DIRECTORY, 'node_modules/hermes-compiler/hermesc');
const HOST = `${process.platform}-${process.arch}`;
const HERMESC_BY_HOST: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

function runReactNative(command: string, options: Record<string, string>): void {
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  execFileSync(process.execPath, [REACT_NATIVE_CLI_PATH, command, ...flags], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
  });
}

/** Uses the options of the Gradle and Xcode builds, which leave minification to Hermes. */
function createBundle(platform: string, outputDirectory: string): string {
  const bundlePath = join(outputDirectory, 'index.bundle');
  runReactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    'assets-dest': join(outputDirectory, 'assets'),
  });
  return bundlePath;
}

function checkSources(platform: string, bundlePath: string): void {
  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  const size = formatMegabytes(statSync(bundlePath).size);
  console.log(`${platform}: ${size} of JavaScript from ${sourceMap.sources.length} modules`);
  for (const source of sourceMap.sources) {
    const path = relative(WORKSPACE_DIRECTORY, source).replaceAll(sep, '/');
    if (DEV_OR_TEST_PATH.test(path)) reportFailure(`${platform}: release bundle contains ${path}`);
  }
}

function checkBytecode(platform: string, bundlePath: string): void {
  const hermesc = HERMESC_BY_HOST[HOST];
  if (!hermesc) {
    console.warn(`${platform}: bytecode not checked, hermes-compiler has no binary for ${HOST}`);
    return;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  const flags = ['-emit-binary', '-O', '-output-source-map', '-w', '-out', bytecodePath];
  execFileSync(join(HERMESC_DIRECTORY, hermesc), [...flags, bundlePath]);

  const byteCount = statSync(bytecodePath).size;
  console.log(`${platform}: ${formatMegabytes(byteCount)} of Hermes bytecode`);
  if (byteCount > MAX_BYTECODE_BYTES) {
    reportFailure(`${platform}: bytecode exceeds ${formatMegabytes(MAX_BYTECODE_BYTES)}`);
  }
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
for (const platform of ['android', 'ios']) {
  const outputDirectory = join(OUTPUT_DIRECTORY, platform);
  mkdirSync(outputDirectory, { recursive: true });
  runReactNative('codegen', { platform, outputPath: join(outputDirectory, 'codegen') });
  const bundlePath = createBundle(platform, outputDirectory);
  checkSources(platform, bundlePath);
  checkBytecode(platform, bundlePath);
}
