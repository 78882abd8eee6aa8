#!/usr/bin/env node
import { ORGANISATION_DEFAULTS } from '@parafa/domain/organisations';
import { Command } from 'commander';

import { BackupError } from '../src/backup/BackupError.js';
import { createBackup } from '../src/backup/createBackup.js';
import { describeRestore } from '../src/backup/describeRestore.js';
import { restoreBackup } from '../src/backup/restoreBackup.js';
import { ConfigError, loadConfig } from '../src/config.js';
import { migrateDatabase } from '../src/db/migrateDatabase.js';
import { openDatabaseInDirectory } from '../src/db/openDatabaseInDirectory.js';
import { ValidationError } from '../src/http/errors.js';
import { findAccount } from '../src/modules/auth/accounts.js';
import { issueActivationUrl } from '../src/modules/auth/activation.js';
import { createOrganisation } from '../src/modules/organisations/service.js';

const FIELD_ERROR_DESCRIPTIONS = {
  required: 'is empty',
  name_too_long: 'is too long',
  invalid_workspace: 'must have 1 to 63 ASCII letters, digits and inner hyphens',
  workspace_in_use: 'is already in use',
  invalid_email: 'is not an e-mail address',
  invalid_currency: 'is not an ISO 4217 code',
  invalid_time_zone: 'is not an IANA time zone',
  invalid: 'is not supported',
};

function describeFieldError({ field, code }, command) {
  const { long } = command.options.find(option => option.attributeName() === field);
  return `error: ${long}=${command.getOptionValue(field)} ${FIELD_ERROR_DESCRIPTIONS[code]}`;
}

/** Makes a commander action that runs `operation` on the migrated database. */
function createAction(operation) {
  return async (options, command) => {
    let database;
    try {
      const config = loadConfig(process.env);
      database = openDatabaseInDirectory(config.dataDirectory);
      const migrations = await migrateDatabase(database);
      const environment = { database, now: new Date(), publicUrl: config.publicUrl, migrations };
      console.log(database.runTransaction(() => operation(environment, options, command)));
    } catch (error) {
      if (!(error instanceof ValidationError)) throw error;
      const lines = error.problem.errors.map(fieldError => describeFieldError(fieldError, command));
      command.error(lines.join('\n'));
    } finally {
      database?.close();
    }
  };
}

function runCreateOrganisation(environment, options) {
  const { adminId } = createOrganisation(environment, options);
  const url = issueActivationUrl(environment, adminId);
  return `Created ${options.name}. Its admin sets a password at this one-time link:\n${url}`;
}

function runResetPassword(environment, { workspace, email }, command) {
  const account = findAccount(environment.database, { workspace, email });
  if (!account) {
    command.error(`error: --workspace=${workspace} has no active user with --email=${email}`);
  }
  const url = issueActivationUrl(environment, account.id);
  return `${account.email} sets a new password at this one-time link:\n${url}`;
}

function describeMigrations({ migrations }) {
  return migrations.length > 0 ? `Applied ${migrations.join(', ')}` : 'No pending migrations';
}

async function runBackup({ outputDirectory }) {
  const { dataDirectory } = loadConfig(process.env);
  const { fileCount, damagedPaths } = await createBackup({
    dataDirectory,
    outputDirectory,
    now: new Date(),
  });
  console.log(`Wrote the backup to ${outputDirectory} (fileCount=${fileCount})`);
  for (const filePath of damagedPaths) {
    console.error(`error: ${filePath} is missing or damaged; copy it from an earlier backup`);
    process.exitCode = 1;
  }
}

async function runRestore({ inputDirectory }) {
  const { dataDirectory } = loadConfig(process.env);
  console.log(
    describeRestore(await restoreBackup({ dataDirectory, inputDirectory, now: new Date() })),
  );
}

/** An error that the operator can correct, such as a full disk, needs no stack trace. */
function isOperatorError(error) {
  const isSystemError = error.syscall !== undefined || error.name === 'SqliteError';
  return error instanceof ConfigError || error instanceof BackupError || isSystemError;
}

const program = new Command('parafa').description(
  "Operates a Parafa server. Run it with the server's DATA_DIRECTORY and PUBLIC_URL.",
);

program
  .command('create-organisation')
  .description("create an organisation and print its admin's activation link")
  .requiredOption('--workspace <workspace>', 'the name that users type to sign in')
  .requiredOption('--name <name>', "the organisation's name")
  .requiredOption('--admin-email <email>', "the first admin's e-mail address")
  .requiredOption('--admin-name <name>', "the first admin's full name")
  .option('--language <language>', 'pl or en', ORGANISATION_DEFAULTS.language)
  .option('--currency <code>', 'an ISO 4217 code', ORGANISATION_DEFAULTS.currency)
  .option('--time-zone <zone>', 'an IANA time zone', ORGANISATION_DEFAULTS.timeZone)
  .action(createAction(runCreateOrganisation));

program
  .command('reset-password')
  .description('print a link where a user sets a new password')
  .requiredOption('--workspace <workspace>', "the user's workspace")
  .requiredOption('--email <email>', "the user's e-mail address")
  .action(createAction(runResetPassword));

program
  .command('migrate')
  .description('apply the pending database migrations')
  .action(createAction(describeMigrations));

program
  .command('backup')
  .description('copy the database and the files, also while the server runs')
  .requiredOption('--output-directory <path>', 'a new or empty directory')
  .action(runBackup);

program
  .command('restore')
  .description("verify a backup and replace the stopped server's data with it")
  .requiredOption('--input-directory <path>', 'a directory that backup wrote')
  .action(runRestore);

try {
  await program.parseAsync();
} catch (error) {
  if (!isOperatorError(error)) throw error;
  program.error(`error: ${error.message}`);
}
