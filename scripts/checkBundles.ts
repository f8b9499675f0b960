import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getPackageDirectory, runCommand, runReactNative } from './runCommand';
import { runScript } from './runScript';

const PLATFORMS = ['ios', 'android'];
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function buildBundle(platform: string, bundlePath: string, sourceMapPath: string): void {
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // The native release builds also leave minification to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
}

function compileBundle(bundlePath: string): void {
  const relativePath = HERMESC_PATHS[process.platform];
  if (!relativePath) {
    throw new Error(`hermes-compiler has no binary for process.platform=${process.platform}.`);
  }
  const hermescPath = path.join(getPackageDirectory('hermes-compiler'), 'hermesc', relativePath);
  runCommand(hermescPath, ['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath]);
}

async function findDevModules(sourceMapPath: string): Promise<string[]> {
  const sourceMap: { sources: string[] } = JSON.parse(await readFile(sourceMapPath, 'utf8'));
  const devDirectory = path.resolve('dev') + path.sep;
  return sourceMap.sources.filter(source => path.resolve(source).startsWith(devDirectory));
}

async function checkBundle(platform: string, outputDirectory: string): Promise<void> {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  buildBundle(platform, bundlePath, sourceMapPath);
  const devModules = await findDevModules(sourceMapPath);
  if (devModules.length > 0) {
    throw new Error(
      `The ${platform} release bundle contains dev/ modules:\n${devModules.join('\n')}`,
    );
  }
  compileBundle(bundlePath);
  console.log(`The ${platform} release bundle compiles and contains no dev/ module.`);
}

runScript(async () => {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'tidemark-bundles-'));
  try {
    for (const platform of PLATFORMS) {
      await checkBundle(platform, outputDirectory);
    }
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
});
