import { execFileSync } from 'node:child_process';
import path from 'node:path';

export function getPackageDirectory(packageName: string): string {
  return path.dirname(require.resolve(`${packageName}/package.json`));
}

/** Runs `executable` on this process's standard streams, and throws on a nonzero exit code. */
export function runCommand(executable: string, args: string[]): void {
  execFileSync(executable, args, { stdio: 'inherit' });
}

export function runReactNative(args: string[]): void {
  runCommand(process.execPath, [path.join(getPackageDirectory('react-native'), 'cli.js'), ...args]);
}
