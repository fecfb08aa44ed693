#!/usr/bin/env node
import { Command } from 'commander';
import manifest from '../../../package.json' with { type: 'json' };
import { SETTINGS_HELP } from '../settings';

// Each command loads its own code, so that `--help` and a mistyped command answer at once.
const program = new Command(manifest.name)
  .description(manifest.description)
  .version(manifest.version)
  .addHelpText('afterAll', `\nSettings, from the environment:\n${SETTINGS_HELP}`);

program
  .command('serve')
  .description('run the API and the web app')
  .action(async () => void (await (await import('./serve')).serve()));

program
  .command('reset-password')
  .description('give a rider a new random password, print it, and end her sessions')
  .argument('<email>', "the rider's email")
  .action(async (email: string) => (await import('./reset-password')).resetPassword(email));

try {
  await program.parseAsync();
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(message || code);
  process.exitCode = 1;
}
