import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { verifyClassifierFile } from './verify-classifier-file';

describe('verifyClassifierFile', () => {
  let directory;
  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'tagworth-models-'));
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  it('names a missing file', async () => {
    await expect(verifyClassifierFile(directory)).rejects.toThrow(
      'efficientnet-lite2.onnx is missing',
    );
  });

  it('rejects a truncated file', async () => {
    writeFileSync(path.join(directory, 'efficientnet-lite2.onnx'), 'partial');
    await expect(verifyClassifierFile(directory)).rejects.toThrow('truncated or corrupt');
  });
});
