import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

export const MOBILE_DIRECTORY = fileURLToPath(new URL('../mobile', import.meta.url));
const SERVER_DIRECTORY = fileURLToPath(new URL('../server', import.meta.url));
const POLL_INTERVAL_MS = 250;

// With these, Expo's CLI needs neither the internet, an account nor a display.
const EXPO_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

const runningProcesses = new Set();

const startProcess = (command, args, { cwd, env, stdio = ['ignore', 'inherit', 'inherit'] }) => {
  const child = spawn(command, args, { cwd, stdio, env: { ...process.env, ...env } });
  runningProcesses.add(child);
  child.once('exit', () => runningProcesses.delete(child));
  return child;
};

export const exitWithError = (message) => {
  console.error(message);
  process.exit(1);
};

export const loadServerEnvironment = () => {
  const environmentFile = path.join(SERVER_DIRECTORY, '.env');
  if (existsSync(environmentFile)) process.loadEnvFile(environmentFile);
};

export const checkServerPrerequisites = () => {
  const { error, status } = spawnSync('poetry', ['run', 'python', '-c', 'import fastapi'], {
    cwd: SERVER_DIRECTORY,
  });
  if (error) exitWithError('Poetry is not on PATH. Install Poetry 2: pipx install poetry');
  if (status !== 0) exitWithError("The server's packages are missing: poetry -C server install");
};

export const startServer = (env) =>
  startProcess('poetry', ['run', 'python', '-m', 'dev'], { cwd: SERVER_DIRECTORY, env });

export const startExpo = (args, { env, stdio } = {}) =>
  startProcess('expo', args, {
    cwd: MOBILE_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, ...env },
    stdio,
  });

export const runExpo = async (args) => {
  const [exitCode] = await once(startExpo(args), 'exit');
  if (exitCode !== 0) throw new Error(`expo ${args.join(' ')} exited with code ${exitCode}`);
};

/** Resolves to true once the API answers, or to false if its process `server` exits first. */
export const waitForApi = async (apiUrl, server) => {
  while (runningProcesses.has(server)) {
    const response = await fetch(`${apiUrl}/health`).catch(() => null);
    if (response?.ok) return true;
    await sleep(POLL_INTERVAL_MS);
  }
  return false;
};

export const stopProcesses = () =>
  Promise.all(
    [...runningProcesses].map((child) => {
      child.kill();
      return once(child, 'exit');
    }),
  );

export const stopProcessesOnSignal = () => {
  process.on('SIGINT', stopProcesses);
  process.on('SIGTERM', stopProcesses);
};
