import { z } from 'zod';
import { resolveUserPath } from '../server-paths';

/** The server's configuration, and its injection token. */
export abstract class Settings {
  abstract readonly databaseUrl: string;
  abstract readonly port: number;
  /** Has no trailing slash. */
  abstract readonly publicUrl: string;
  abstract readonly mediaDirectory: string;
  abstract readonly modelsDirectory?: string;
  abstract readonly ratesUrl?: string;
}

const HTTP_PROTOCOL = /^https?$/;
const directorySchema = z.string('a directory path').transform(resolveUserPath);

// Each message completes the sentence "Set NAME to ...".
const environmentSchema = z.object({
  DATABASE_URL: z
    .string('a URL such as postgresql://user:password@localhost/tagworth')
    .regex(/^postgres(ql)?:\/\//),
  PORT: z.coerce.number('a port number from 1 to 65535').int().min(1).max(65535),
  PUBLIC_URL: z.url({
    protocol: HTTP_PROTOCOL,
    error: 'the URL that phones and buyers reach this server at',
  }),
  MEDIA_DIR: directorySchema,
  MODELS_DIR: directorySchema.optional(),
  RATES_URL: z.url({ protocol: HTTP_PROTOCOL, error: 'the URL of a USD rate table' }).optional(),
});

export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = environmentSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    const instructions = result.error.issues.map(
      issue => `Set ${issue.path.join()} to ${issue.message}.`,
    );
    throw new Error(instructions.join(' '));
  }
  return {
    databaseUrl: result.data.DATABASE_URL,
    port: result.data.PORT,
    publicUrl: result.data.PUBLIC_URL.replace(/\/+$/, ''),
    mediaDirectory: result.data.MEDIA_DIR,
    modelsDirectory: result.data.MODELS_DIR,
    ratesUrl: result.data.RATES_URL,
  };
}
