import type { FullConfig } from '@playwright/test';
import { execFileSync } from 'node:child_process';

import { e2eStack, ROOT_DIRECTORY } from '../../dev/scripts/environment';

/**
 * Builds in `metadata.buildMode`. The default is a development build, so that React's warnings
 * reach the console, where tests fail on them.
 */
export default function buildPreview({ metadata }: FullConfig): void {
  const mode: string = metadata.buildMode ?? 'development';
  execFileSync('vite', ['build', 'dev/preview', '--mode', mode, '--logLevel', 'error'], {
    cwd: ROOT_DIRECTORY,
    env: { ...e2eStack.environment, NODE_ENV: mode },
    stdio: 'inherit',
  });
}
