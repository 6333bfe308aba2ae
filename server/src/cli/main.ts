import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { SUBSCRIPTION_STATUSES, type SubscriptionStatus } from '@jobcard/domain';
import { Argument, Command } from 'commander';
import { version } from '../../../package.json';
import { backUp } from '../backup/backUp';
import { restore } from '../backup/restore';
import { publicAddress } from '../serve/addresses';
import { withData } from '../serve/data';
import { readDataSettings, readServerSettings } from '../settings';
import { resetLink, setSubscription } from './accounts';
import { OperatorError, reportFailure } from './operatorError';
import { serve } from './serve';

/** This file runs as dist/server/main.js, beside the built pages. */
const BUILDS = fileURLToPath(new URL('..', import.meta.url));

const SETTINGS_HELP = `
Settings, from the environment:
  DATA_DIR            folder for the database and images (default: ./data)
  DATABASE_URL        postgres://… to keep records in PostgreSQL
  HOST, PORT          where to listen (default: 127.0.0.1 and 3000)
  TLS_CERT, TLS_KEY   files of a certificate and its key
  TLS_PROXY           addresses of a proxy that ends TLS
  INSECURE_DEV_HTTP   true allows plain HTTP beyond this machine, for trials
  PUBLIC_URL          the address to print in links
  LOG_LEVEL           silent, error, warn, info or debug (default: info)`;

const { env } = process;
const program = new Command('jobcard')
  .description('Runs and looks after a Job Card server.')
  .version(version)
  .showHelpAfterError('See jobcard --help.')
  .addHelpText('after', SETTINGS_HELP);

program
  .command('serve')
  .description('serve the API, the office and the phone preview')
  .addHelpText('after', SETTINGS_HELP)
  .action(() => serve({ ...readDataSettings(env), ...readServerSettings(env) }, BUILDS));

program
  .command('backup')
  .description('copy the database and images, while the server runs')
  .argument('<folder>', 'a new or empty folder')
  .action(async (folder: string) => {
    const settings = readDataSettings(env);
    const { jobs, images, missing } = await backUp(settings, resolve(folder));
    console.log(`Backed up to ${resolve(folder)} (jobs: ${jobs}, images: ${images}).`);
    if (missing.length === 0) return;
    throw new OperatorError(
      `The backup lacks ${missing.length} of the images that the database names, such as ${missing[0]}, ` +
        `because they are not in ${settings.dataDir}. Check that DATA_DIR is the server's.`,
    );
  });

program
  .command('restore')
  .description('put a backup in place of the data, with every server stopped')
  .argument('<folder>', 'a folder that jobcard backup made')
  .action(async (folder: string) => {
    const { takenAt, replaced, accountedFor, carriedJobs } = await restore(
      readDataSettings(env),
      resolve(folder),
    );
    console.log(
      `Restored the backup of ${takenAt}. Once the server runs, phones send their recent work again.`,
    );
    console.log(
      accountedFor
        ? `Users, sessions, exports and invoiced jobs (${carriedJobs}) were carried over from the replaced database.`
        : 'No readable database shows what was decided after the backup. Completed jobs now need review before ' +
            'they can be exported, the office must sign in again, and admins are asked to check who is active.',
    );
    for (const kept of replaced) console.log(`What it replaced is kept in ${kept}`);
  });

program
  .command('reset-link')
  .description('print a single-use link at which a user chooses a new password')
  .argument('<email>', "the user's e-mail address")
  .action(async (email: string) => {
    const url = publicAddress(readServerSettings(env));
    console.log(await withData(readDataSettings(env), (db) => resetLink(db, email, url)));
  });

program
  .command('subscription')
  .description("set a company's subscription status")
  .argument('<email>', "the e-mail address of one of the company's admins")
  .addArgument(new Argument('<status>', 'the new status').choices(SUBSCRIPTION_STATUSES))
  .action(async (email: string, status: SubscriptionStatus) => {
    const name = await withData(readDataSettings(env), (db) => setSubscription(db, email, status));
    console.log(`The subscription of ${name} is now ${status}.`);
  });

await program.parseAsync().catch(reportFailure);
