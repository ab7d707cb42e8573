import { execFileSync } from 'node:child_process';

import { e2eStack, ROOT_DIRECTORY } from '../../dev/scripts/environment';

/** A development build, so that React's warnings reach the console, where tests fail on them. */
export default function buildPreview(): void {
  execFileSync('vite', ['build', 'dev/preview', '--mode', 'development', '--logLevel', 'error'], {
    cwd: ROOT_DIRECTORY,
    env: { ...e2eStack.environment, NODE_ENV: 'development' },
    stdio: 'inherit',
  });
}
