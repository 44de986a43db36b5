// Playwright's web server: the dev server on a temporary database, and the exported preview.
import getPort from 'get-port';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import serveStatic from 'serve-handler';

import {
  checkServerPrerequisites,
  loadServerEnvironment,
  runExpo,
  startServer,
  stopProcesses,
  stopProcessesOnSignal,
  waitForApi,
} from './processes.mjs';
import { getDatabaseUrl, queryDatabase } from '../e2e/support/database.mjs';

loadServerEnvironment();
checkServerPrerequisites();
stopProcessesOnSignal();

const databaseName = `wabi_e2e_${process.pid}`;
const databaseUrl = getDatabaseUrl(databaseName);
const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'wabi-e2e-'));
const previewDirectory = path.join(temporaryDirectory, 'preview');
const apiPort = await getPort();
const apiUrl = `http://127.0.0.1:${apiPort}`;
const previewPort = await getPort();

const previewServer = createServer((request, response) =>
  serveStatic(request, response, { public: previewDirectory }),
).listen(previewPort, '127.0.0.1');

const server = startServer({
  API_HOST: '127.0.0.1',
  API_PORT: apiPort,
  DATABASE_URL: databaseUrl,
  STORAGE_URL: path.join(temporaryDirectory, 'storage'),
});

try {
  await runExpo(['export', '--platform', 'web', '--output-dir', previewDirectory, 'dev']);
  if (!(await waitForApi(apiUrl, server))) throw new Error('The dev server exited during startup');
  console.log(`Ready: preview=http://127.0.0.1:${previewPort} api=${apiUrl} db=${databaseUrl}`);
  await once(server, 'exit');
} finally {
  previewServer.close();
  await stopProcesses();
  await rm(temporaryDirectory, { recursive: true });
  await queryDatabase(
    getDatabaseUrl('postgres'),
    `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`,
  );
}
