import { Command, Option } from 'commander';
import { version } from '../../../package.json';
import { OperatorError, ApiError } from '../platform/errors';
import { createAdmin } from './admin';
import { backUpTo, restoreFrom } from './backup';
import { demo } from './demo';
import { importFile } from './import';
import { serve } from './serve';

const program = new Command('muster')
  .version(version)
  .description('Messaging, calls, forms and tasks for one organisation');

program
  .command('serve')
  .description('migrate, then serve the API at / and the web client at /app')
  .action(() => serve());

program
  .command('admin')
  .description('manage directory admins')
  .command('create')
  .description('make a directory admin, or recover one; the password comes from a prompt or standard input')
  .requiredOption('--email <address>')
  .requiredOption('--name <name>')
  .action(createAdmin);

program
  .command('import <file>')
  .description('load a staff list')
  .option('--dry-run', 'report what would change, and change nothing')
  .option('--json', 'print the report as JSON')
  .addOption(
    new Option('--date-order <order>', 'how to read a date such as 01/02/2027').choices(['dayFirst', 'monthFirst']),
  )
  .action(importFile);

program
  .command('backup <file>')
  .description('write all data, files and keys to one file; a server may be running')
  .action(backUpTo);

program
  .command('restore <file>')
  .description('load a backup into an empty store, of either engine')
  .action(restoreFrom);

program
  .command('demo')
  .description('serve a generated organisation from ./demo-data')
  .option('--people <count>', 'how many people to generate the first time', '28500')
  .action(demo);

process.umask(0o077);
try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError || error instanceof ApiError)) throw error;
  console.error(`muster: ${error.message}`);
  process.exitCode = 1;
}
