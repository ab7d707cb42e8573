import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { e2eStack, ROOT_DIRECTORY } from './environment';
import { listServerCommands, prepareStack, runCommands } from './stack';

await prepareStack(e2eStack, { isDataReset: true });
// Playwright's global setup builds the preview into this directory.
mkdirSync(path.join(ROOT_DIRECTORY, 'build/preview'), { recursive: true });
await runCommands(e2eStack, [
  ...listServerCommands(e2eStack),
  {
    name: 'preview',
    command: `vite preview dev/preview --port ${e2eStack.ports.preview} --logLevel warn`,
  },
]);
