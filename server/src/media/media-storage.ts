import { randomBytes } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Injectable } from '@nestjs/common';
import { Settings } from '../config/settings';
import { ApiException } from '../errors/api.exception';

export const MEDIA_URL_PREFIX = '/media';

/** Files under `MEDIA_DIR`. A path has 128 random bits, and knowing it is what grants access. */
@Injectable()
export class MediaStorage {
  constructor(private readonly settings: Settings) {}

  /** Returns an unused path, relative to the media directory. */
  createPath(extension: 'jpg' | 'pdf'): string {
    const name = randomBytes(16).toString('hex');
    // 256 subdirectories keep each directory listing small.
    return `${name.slice(0, 2)}/${name}.${extension}`;
  }

  async writeFile(mediaPath: string, content: Uint8Array): Promise<void> {
    const filePath = this.resolveFilePath(mediaPath);
    await mkdir(path.dirname(filePath), { recursive: true }).catch(throwNotWritable);
    await writeFile(filePath, content, { flush: true }).catch(throwNotWritable);
  }

  /** Returns null when the file does not exist. */
  readFile(mediaPath: string): Promise<Buffer | null> {
    return readFile(this.resolveFilePath(mediaPath)).catch((cause: NodeJS.ErrnoException) => {
      if (cause.code === 'ENOENT') {
        return null;
      }
      throw new ApiException('busy', 'Media storage is not readable. Retry later.', { cause });
    });
  }

  /** Ignores files that do not exist, so that a failed deletion can be retried. */
  async deleteFiles(mediaPaths: string[]): Promise<void> {
    await Promise.all(
      mediaPaths.map(mediaPath => rm(this.resolveFilePath(mediaPath), { force: true })),
    ).catch(throwNotWritable);
  }

  getPublicUrl(mediaPath: string): string {
    return `${this.settings.publicUrl}${MEDIA_URL_PREFIX}/${mediaPath}`;
  }

  private resolveFilePath(mediaPath: string): string {
    return path.join(this.settings.mediaDirectory, mediaPath);
  }
}

function throwNotWritable(cause: unknown): never {
  throw new ApiException('busy', 'Media storage is not writable. Retry later.', { cause });
}
