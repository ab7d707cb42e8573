import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';
import { spawnSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';

import { API_DIRECTORY, PYTHON_PATH, ROOT_DIRECTORY, type Stack } from './environment';
import { findMissingPrerequisites } from './prerequisites';

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Checks the prerequisites, then creates, migrates and fills the database. */
export async function prepareStack(stack: Stack, { isDataReset = false } = {}): Promise<void> {
  const problems = await findMissingPrerequisites(stack);
  if (problems.length > 0) exitWithError(problems.join('\n'));
  mkdirSync(stack.dataDirectory, { recursive: true });

  const steps = [
    {
      args: ['manage.py', 'create_database', ...(isDataReset ? ['--drop-existing'] : [])],
      failure: 'The database could not be created. Check DATABASE_URL in .env; see .env.example.',
    },
    { args: ['manage.py', 'migrate', '--verbosity', '0'], failure: 'The migrations failed.' },
    { args: ['-m', 'demo'], failure: 'The demo workspace could not be loaded.' },
  ];
  for (const { args, failure } of steps) {
    const { status } = spawnSync(PYTHON_PATH, args, {
      cwd: API_DIRECTORY,
      env: stack.environment,
      stdio: 'inherit',
    });
    if (status !== 0) exitWithError(failure);
  }
}

export function listServerCommands(
  { ports, dataDirectory }: Stack,
  apiOptions = '',
): ConcurrentlyCommandInput[] {
  const describePython = (name: string, args: string) => ({
    name,
    cwd: API_DIRECTORY,
    command: `.venv/bin/python -m ${args}`,
  });
  return [
    describePython(
      'api',
      `uvicorn config.asgi:application --port ${ports.api} --no-access-log --no-proxy-headers --log-level warning --timeout-graceful-shutdown 2 ${apiOptions}`,
    ),
    describePython(
      'worker',
      `celery --quiet --app config worker --pool threads --concurrency 4 --without-mingle --beat --schedule "${dataDirectory}/beat"`,
    ),
    describePython('sms', `sms_gateway --port ${ports.smsGateway}`),
    {
      name: 'mail',
      command: `maildev --silent --ip 127.0.0.1 --smtp ${ports.smtp} --web-ip 127.0.0.1 --web ${ports.inbox}`,
    },
  ];
}

/** Runs the commands until one exits or the user presses Ctrl-C, then stops the rest. */
export async function runCommands(
  stack: Stack,
  commands: ConcurrentlyCommandInput[],
): Promise<void> {
  Object.assign(process.env, stack.environment);
  const { result } = concurrently(commands, {
    cwd: ROOT_DIRECTORY,
    killOthersOn: ['failure', 'success'],
    prefixColors: ['auto'],
  });
  await result.catch(() => process.exit(1));
}
