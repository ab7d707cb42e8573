import path from 'node:path';

import { devStack, ROOT_DIRECTORY } from './environment';
import { listServerCommands, prepareStack, runCommands } from './stack';

const METRO_PORT = 8081;
const { ports, urls } = devStack;

await prepareStack(devStack);
console.log(`
  Preview      ${urls.preview}
  API          ${urls.api}
  Mail inbox   ${urls.inbox}
  SMS gateway  ${urls.smsGateway}
  Metro        http://localhost:${METRO_PORT}

  Press Ctrl-C to stop.
`);
await runCommands(devStack, [
  ...listServerCommands(devStack, '--reload --reload-dir config --reload-dir slatebook'),
  {
    name: 'metro',
    cwd: path.join(ROOT_DIRECTORY, 'apps/mobile'),
    command: `react-native start --config ../../dev/phone/metro.config.cjs --no-interactive --port ${METRO_PORT}`,
    env: { SLATEBOOK_API_URL: process.env.SLATEBOOK_API_URL ?? urls.api },
  },
  { name: 'preview', command: `vite dev/preview --port ${ports.preview} --logLevel warn` },
]);
