import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';

import { PYTHON_PATH, type Stack } from './environment';

async function isListening(host: string, port: number): Promise<boolean> {
  const socket = connect({ host, port });
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(3000) });
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Returns a sentence for each missing prerequisite, with what to do about it. */
export async function findMissingPrerequisites({ environment, ports }: Stack): Promise<string[]> {
  const problems: string[] = [];
  if (spawnSync(PYTHON_PATH, ['-c', 'import django, MySQLdb, uvicorn']).status !== 0) {
    problems.push("The server's packages are missing. Run: poetry -C services/api install");
  }
  const servers = [
    { name: 'MySQL', setting: 'DATABASE_URL', defaultPort: 3306 },
    { name: 'Redis', setting: 'REDIS_URL', defaultPort: 6379 },
  ] as const;
  for (const { name, setting, defaultPort } of servers) {
    const url = new URL(environment[setting]);
    const port = Number(url.port || defaultPort);
    if (!(await isListening(url.hostname, port))) {
      problems.push(
        `${name} is not running at ${url.hostname}:${port}. Start it, or set ${setting} in .env.`,
      );
    }
  }
  for (const port of Object.values(ports)) {
    if (await isListening('127.0.0.1', port)) {
      problems.push(`Port ${port} is in use. Stop that program, or set PORT_OFFSET in .env.`);
    }
  }
  return problems;
}
