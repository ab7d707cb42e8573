// Builds the release bundles as the native builds do, and checks what went into them.
import { execFileSync, spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './environment';

const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/bundles');
const HERMESC_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const PLATFORMS = ['ios', 'android'] as const;
const MAX_BYTECODE_BYTES = 7_500_000;
const API_URL = 'https://api.slatebook.example';

function runReactNative(args: string[]): string {
  const { status, stdout, stderr } = spawnSync('react-native', args, {
    cwd: APP_DIRECTORY,
    env: { ...process.env, SLATEBOOK_API_URL: API_URL },
    encoding: 'utf8',
  });
  if (status !== 0) throw new Error(`react-native ${args[0]} failed:\n${stderr}`);
  return stdout;
}

function checkAutolinking(): void {
  const { project, dependencies } = JSON.parse(runReactNative(['config']));
  for (const platform of PLATFORMS) {
    if (!project[platform]) throw new Error(`react-native config found no ${platform} project.`);
    const unlinked = Object.keys(dependencies).filter(
      (name) => !dependencies[name].platforms[platform],
    );
    if (unlinked.length > 0)
      throw new Error(`Not autolinked on ${platform}: ${unlinked.join(', ')}`);
  }
  console.log(`${Object.keys(dependencies).length} native libraries autolink on both platforms`);
}

function checkBundle(platform: string): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  runReactNative([
    ...[
      'bundle',
      '--platform',
      platform,
      '--entry-file',
      'index.js',
      '--dev',
      'false',
      '--minify',
      'false',
    ],
    ...['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`],
  ]);

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const devSources = sources.filter((source) =>
    source.startsWith(path.join(ROOT_DIRECTORY, 'dev')),
  );
  if (devSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}`);
  if (!readFileSync(bundlePath, 'utf8').includes(API_URL))
    throw new Error(`The ${platform} bundle lacks SLATEBOOK_API_URL.`);

  execFileSync(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const { size } = statSync(bytecodePath);
  console.log(`${platform}: ${sources.length} modules, ${(size / 1e6).toFixed(2)} MB of bytecode`);
  if (size > MAX_BYTECODE_BYTES)
    throw new Error(`The ${platform} bytecode exceeds ${MAX_BYTECODE_BYTES} bytes.`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();
PLATFORMS.forEach(checkBundle);
