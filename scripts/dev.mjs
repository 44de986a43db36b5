import getPort from 'get-port';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';

import {
  checkServerPrerequisites,
  exitWithError,
  loadServerEnvironment,
  startExpo,
  startServer,
  stopProcesses,
  stopProcessesOnSignal,
  waitForApi,
} from './processes.mjs';

const requireFreePort = async (variableName, defaultPort) => {
  const port = Number(process.env[variableName] ?? defaultPort);
  if ((await getPort({ port })) !== port) {
    exitWithError(`Port ${port} is in use. Stop the program that uses it, or set ${variableName}.`);
  }
  return String(port);
};

const findLanAddress = () =>
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;

loadServerEnvironment();
checkServerPrerequisites();
const apiPort = await requireFreePort('API_PORT', 8000);
const metroPort = await requireFreePort('METRO_PORT', 8081);
const previewPort = await requireFreePort('PREVIEW_PORT', 8082);
const lanAddress = process.env.LAN_ADDRESS ?? findLanAddress() ?? '127.0.0.1';
const apiUrl = `http://127.0.0.1:${apiPort}`;

stopProcessesOnSignal();

// A phone reaches the API over the local network, so it listens on every interface.
const server = startServer({ API_HOST: process.env.API_HOST ?? '0.0.0.0', API_PORT: apiPort });
if (!(await waitForApi(apiUrl, server))) process.exit(1);

const demoLogins = await (await fetch(`${apiUrl}/dev/demo-logins`)).json();
console.log(`
Wabi is running. Ctrl-C stops it.

  Browser preview  http://localhost:${previewPort}
  Phone (Expo Go)  exp://${lanAddress}:${metroPort}
  API              http://localhost:${apiPort}

Demo logins (the sign-in code appears in this log):

${demoLogins.map(({ phone, label }) => `  ${phone}  ${label}`).join('\n')}
`);

const preview = startExpo(['start', 'dev', '--port', previewPort], {
  env: { EXPO_PUBLIC_API_PORT: apiPort },
  stdio: ['ignore', 'ignore', 'inherit'],
});
// Metro draws its QR code only when it has the terminal and is not headless.
const metro = startExpo(['start', '--port', metroPort], {
  env: {
    API_URL: `http://${lanAddress}:${apiPort}`,
    EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
    REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
  },
  stdio: 'inherit',
});

const [exitCode] = await Promise.race([server, preview, metro].map((child) => once(child, 'exit')));
await stopProcesses();
process.exitCode = exitCode;
