import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');

async function buildApp(serverUrl: string, outputDirectory: string): Promise<void> {
  await promisify(execFile)(
    path.join(PROJECT_DIRECTORY, 'node_modules/.bin/vite'),
    ['build', '--config', 'dev/browser/vite.config.mts', '--outDir', outputDirectory],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, NODE_ENV: 'production', VITE_API_URL: serverUrl },
    },
  );
}

/** Makes a production build of dev/browser that calls `serverUrl`, and serves it on a free port. */
export async function startAppServer(serverUrl: string) {
  // Vite is published as an ES module only.
  const { preview } = await import('vite');
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'tagworth-app-'));
  const removeBuild = () => rm(outputDirectory, { recursive: true });
  try {
    await buildApp(serverUrl, outputDirectory);
    const server = await preview({
      configFile: false,
      build: { outDir: outputDirectory },
      preview: { host: '127.0.0.1', port: 0 },
    });
    const { port } = server.httpServer.address() as AddressInfo;
    return { url: `http://127.0.0.1:${port}`, stop: () => server.close().then(removeBuild) };
  } catch (error) {
    await removeBuild();
    throw error;
  }
}
