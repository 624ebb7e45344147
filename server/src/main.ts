import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { pino } from 'pino';
import { AppModule } from './app.module';
import { parseSettings } from './config/settings';
import { configureHttp } from './http/configure-http';

async function startServer(): Promise<void> {
  const settings = parseSettings(process.env);
  const logger = pino();
  // Nest's logger stays off until `configureHttp`, so that a start-up failure prints as one line.
  const app = await NestFactory.create<NestExpressApplication>(AppModule.forRoot(settings), {
    logger: false,
    abortOnError: false,
    bodyParser: false,
  });
  configureHttp(app, logger);
  app.enableShutdownHooks();
  await app.listen(settings.port);
  logger.info(`Tagworth API is listening on port ${settings.port} as ${settings.publicUrl}`);
}

startServer().catch((error: Error) => {
  console.error(`Tagworth failed to start. ${error.message}`);
  process.exit(1);
});
