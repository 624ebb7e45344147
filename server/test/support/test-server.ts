import 'reflect-metadata';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { Test } from '@nestjs/testing';
import { pino } from 'pino';
import { AppModule } from '../../src/app.module';
import type { Settings } from '../../src/config/settings';
import { configureHttp } from '../../src/http/configure-http';
import { PhotoIdentifier } from '../../src/identification/identification';
import { IdentificationModule } from '../../src/identification/identification.module';
import { FakePhotoIdentifier } from './fake-photo-identifier';
import { createTestDatabase } from './test-database';
import { createTestDevice } from './test-device';

export const PUBLIC_URL = 'https://tagworth.example';

const FAKE_IDENTIFICATION_MODULE = {
  module: class FakeIdentificationModule {},
  providers: [{ provide: PhotoIdentifier, useClass: FakePhotoIdentifier }],
  exports: [PhotoIdentifier],
};

/** Boots the application in this process, on a new database, with the photo models replaced by a fake. */
export async function startTestServer(settingOverrides: Partial<Settings> = {}) {
  const database = await createTestDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'tagworth-media-'));
  const settings = {
    databaseUrl: database.url,
    port: 0,
    publicUrl: PUBLIC_URL,
    mediaDirectory,
    ...settingOverrides,
  };

  const testingModule = await Test.createTestingModule({ imports: [AppModule.forRoot(settings)] })
    .overrideModule(IdentificationModule)
    .useModule(FAKE_IDENTIFICATION_MODULE)
    .compile();
  const app = testingModule.createNestApplication<NestExpressApplication>({
    bodyParser: false,
    forceCloseConnections: true,
  });
  const logLines: string[] = [];
  configureHttp(app, pino({}, { write: line => logLines.push(line) }));
  await app.listen(0, '127.0.0.1');
  const url = await app.getUrl();

  return {
    app,
    url,
    settings,
    logLines,
    createDevice: (headers = {}) => createTestDevice(url, headers),
    fetchPublicUrl: (publicUrl: string) => fetch(publicUrl.replace(PUBLIC_URL, url)),
    async countMediaFiles() {
      const entries = await readdir(settings.mediaDirectory, {
        recursive: true,
        withFileTypes: true,
      });
      return entries.filter(entry => entry.isFile()).length;
    },
    async stop() {
      await app.close();
      await database.drop();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
