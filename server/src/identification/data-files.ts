import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { DATA_DIRECTORY } from '../server-paths';

export const IDENTIFICATION_DATA_DIRECTORY = path.join(DATA_DIRECTORY, 'identification');

export function readDataRows<Row>(filePath: string, rowSchema: z.ZodType<Row>): Row[] {
  return z.array(rowSchema).parse(parse(readFileSync(filePath), { bom: true, columns: true }));
}
