import { program } from 'commander';
import { fitPhotosCommand } from './photos/fit-photos-command';
import { photosCommand } from './photos/photos-command';
import { pricesCommand } from './prices/prices-command';

program
  .name('npm run eval --')
  .description('Measures accuracy on labelled data that is kept outside the repository.')
  .addCommand(photosCommand, { isDefault: true })
  .addCommand(fitPhotosCommand)
  .addCommand(pricesCommand)
  .parseAsync()
  .catch((error: Error) => program.error(error.message));
