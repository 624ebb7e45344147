import type { NestExpressApplication } from '@nestjs/platform-express';
import type { Response } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { Settings } from '../config/settings';
import { ApiExceptionFilter } from '../errors/api-exception.filter';
import { createNestLogger, createRequestLogger } from '../logging/logger';
import { DEMO_DIRECTORY } from '../media/demo-photo';
import { MEDIA_URL_PREFIX } from '../media/media-storage';
import { omitNull } from './normalize-request';
import { serveOpenApi } from './openapi';
import { RequestValidationPipe } from './request-validation.pipe';

const MAX_JSON_BODY_SIZE = '100kb';
const PREFLIGHT_CACHE_SECONDS = 7200;

export function configureHttp(app: NestExpressApplication, logger: Logger): void {
  app.useLogger(createNestLogger(logger));
  app.use(createRequestLogger(logger));
  // A reverse proxy on a private network supplies the client address for rate limiting.
  app.set('trust proxy', 'loopback, uniquelocal');

  // Any origin is safe to allow: the credential is a header, and no cookie is ever set.
  app.enableCors({ exposedHeaders: ['Retry-After'], maxAge: PREFLIGHT_CACHE_SECONDS });
  app.use(
    helmet({
      crossOriginResourcePolicy: { policy: 'cross-origin' },
      // TLS ends at the proxy, and development runs on plain HTTP.
      contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
    }),
  );

  app.useBodyParser('json', { limit: MAX_JSON_BODY_SIZE, reviver: omitNull });
  app.useGlobalPipes(new RequestValidationPipe());
  app.useGlobalFilters(new ApiExceptionFilter());

  for (const directory of [app.get(Settings).mediaDirectory, DEMO_DIRECTORY]) {
    app.useStaticAssets(directory, {
      prefix: MEDIA_URL_PREFIX,
      index: false,
      redirect: false,
      setHeaders: setMediaHeaders,
    });
  }
  serveOpenApi(app);
}

/** `private` keeps a deleted photo out of shared caches. */
function setMediaHeaders(response: Response): void {
  response.set({ 'Cache-Control': 'private, max-age=86400', 'X-Robots-Tag': 'noindex' });
}
