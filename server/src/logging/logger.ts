import type { LoggerService } from '@nestjs/common';
import type { Request, RequestHandler, Response } from 'express';
import type { Level, Logger } from 'pino';
import { pinoHttp } from 'pino-http';

export function createNestLogger(logger: Logger): LoggerService {
  // Only an error's stack is logged: its other properties can hold query parameters.
  const createMethod =
    (level: Level) =>
    (message: unknown, ...parameters: unknown[]) =>
      logger[level](
        { context: parameters.at(-1) },
        message instanceof Error ? message.stack : String(message),
      );
  return { log: createMethod('debug'), warn: createMethod('warn'), error: createMethod('error') };
}

/** Logs the route pattern instead of the URL and headers, which hold device IDs, report codes and photo paths. */
export function createRequestLogger(logger: Logger): RequestHandler {
  const describeRequest = (request: Request, response: Response) =>
    `${request.method} ${request.route?.path ?? '(no route)'} ${response.writableEnded ? response.statusCode : 'aborted'}`;
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ id, method }: Request) => ({ id, method }),
      res: ({ statusCode }: Response) => ({ statusCode }),
      // pino-http synthesizes an error for every 5xx; the exception filter logs the real one.
      err: () => undefined,
    },
    autoLogging: { ignore: request => request.url === '/health' || request.method === 'OPTIONS' },
    customSuccessMessage: describeRequest,
    customErrorMessage: describeRequest,
  });
}
