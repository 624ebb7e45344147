import { writeFile } from 'node:fs/promises';
import { Command } from 'commander';
import { COEFFICIENTS_PATH } from '../../src/identification/decision/coefficients';
import { fitCoefficients } from './fitting/fit-coefficients';
import { readLabelledPhotos } from './labelled-photos';

const DECIMAL_PLACES = 3;

export const fitPhotosCommand = new Command('fit-photos')
  .description("Fits identification's coefficients to labelled photos.")
  .argument('<directory>', 'a directory with labels.csv and img/')
  .option('--cache <directory>', "keep the models' outputs between runs")
  .action(fitPhotos);

async function fitPhotos(directory: string, options: { cache?: string }): Promise<void> {
  const photos = await readLabelledPhotos(directory, options.cache);
  const json = JSON.stringify(fitCoefficients(photos), (_key, value: unknown) =>
    typeof value === 'number' ? Number(value.toFixed(DECIMAL_PLACES)) : value,
  );
  await writeFile(COEFFICIENTS_PATH, `${json}\n`);
  console.log(`Fitted ${COEFFICIENTS_PATH} to ${photos.length} photos.`);
}
