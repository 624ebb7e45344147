import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

const CLASSIFIER_FILE_NAME = 'efficientnet-lite2.onnx';
const CLASSIFIER_SHA256 = 'a9811d5baafd92a05b58c7a9e6f72038b8358c6e24bbd4918282516f703e1a1e';

/** Returns the classifier's path. Throws when the file is missing or its checksum differs. */
export async function verifyClassifierFile(modelsDirectory: string): Promise<string> {
  const filePath = path.join(modelsDirectory, CLASSIFIER_FILE_NAME);
  if (!existsSync(filePath)) {
    throw new Error(`Model file ${filePath} is missing. Restore it from Git, or set MODELS_DIR.`);
  }
  const checksum = createHash('sha256')
    .update(await readFile(filePath))
    .digest('hex');
  if (checksum !== CLASSIFIER_SHA256) {
    throw new Error(
      `Model file ${filePath} is truncated or corrupt (SHA-256 mismatch). Restore it from Git.`,
    );
  }
  return filePath;
}
