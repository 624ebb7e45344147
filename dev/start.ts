import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { concurrently } from 'concurrently';
import { resolveDatabaseUrl } from '../server/src/database/local-database';

const HEALTH_POLL_INTERVAL_MS = 250;
const port = process.env.PORT || '3000';
const previewPort = process.env.PREVIEW_PORT || '5173';
const localApiUrl = `http://localhost:${port}`;

async function waitUntilHealthy(): Promise<void> {
  while (!(await fetch(`${localApiUrl}/health`).catch(() => null))?.ok) {
    await delay(HEALTH_POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

async function startDevelopment(): Promise<void> {
  const serverEnvironment = {
    DATABASE_URL: await resolveDatabaseUrl(),
    PORT: port,
    PUBLIC_URL: process.env.PUBLIC_URL || localApiUrl,
    MEDIA_DIR: process.env.MEDIA_DIR || path.resolve('.data/media'),
  };
  const { result } = concurrently(
    [
      {
        name: 'server',
        command: 'npm run --silent watch --workspace server',
        env: serverEnvironment,
      },
      {
        name: 'preview',
        command: `vite --config dev/browser/vite.config.mts --port ${previewPort} --strictPort --logLevel warn`,
        env: { VITE_API_URL: localApiUrl },
      },
    ],
    { killOthersOn: ['success', 'failure'] },
  );
  result.catch(() => {
    process.exitCode = 1;
  });

  await waitUntilHealthy();
  console.log(`
Tagworth is running.
  App preview  http://localhost:${previewPort}
  API          ${localApiUrl} (documented at ${localApiUrl}/docs)
`);
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
