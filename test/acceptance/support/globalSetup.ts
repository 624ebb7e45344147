import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startServerProcess } from '../../../server/test/support/server-process';
import { createTestDatabase } from '../../../server/test/support/test-database';
import { startAppServer } from './appServer';
import { findChromium } from './chromium';

const cleanupTasks: (() => Promise<unknown>)[] = [];

async function startServers() {
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'tagworth-acceptance-'));
  cleanupTasks.push(() => rm(mediaDirectory, { recursive: true }));

  const database = await createTestDatabase();
  cleanupTasks.push(database.drop);

  const server = await startServerProcess({
    DATABASE_URL: database.url,
    MEDIA_DIR: mediaDirectory,
  });
  cleanupTasks.push(server.stop);

  const appServer = await startAppServer(server.url);
  cleanupTasks.push(appServer.stop);

  // Worker processes inherit the environment.
  process.env.ACCEPTANCE_SERVER_URL = server.url;
  process.env.ACCEPTANCE_APP_URL = appServer.url;
}

async function runCleanupTasks() {
  for (const cleanupTask of cleanupTasks.reverse()) {
    await cleanupTask();
  }
}

export default async function setUpSuite() {
  try {
    findChromium();
    await startServers();
  } catch (error) {
    await runCleanupTasks();
    // The message names the missing prerequisite; Playwright would bury it under a code frame.
    (error as Error).stack = undefined;
    throw error;
  }
  return runCleanupTasks;
}
