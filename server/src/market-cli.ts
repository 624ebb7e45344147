import { program } from 'commander';
import { exportCommand } from './market/commands/export-command';
import { importCommand } from './market/commands/import-command';
import { quoteCommand } from './market/commands/quote-command';
import { statusCommand } from './market/commands/status-command';

program
  .name('market')
  .description('Manages the market records that prices come from.')
  .addCommand(importCommand)
  .addCommand(statusCommand)
  .addCommand(exportCommand)
  .addCommand(quoteCommand)
  .parseAsync()
  .catch((error: Error) => program.error(error.message));
