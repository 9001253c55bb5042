import {parseArgs} from 'node:util';
import {registerShutdown} from '../src/shutdown.ts';
import {exitOnStartupError} from '../src/startupError.ts';
import {DEMO_LOGINS} from './logins.ts';
import {startDevServer} from './startDevServer.ts';

function formatLogins(): string[] {
  return DEMO_LOGINS.map(
    ({email, password, description}) =>
      `  ${email.padEnd(26)}${password.padEnd(24)}${description}`,
  );
}

const {values: flags} = parseArgs({options: {'no-seed': {type: 'boolean'}}});
const shouldSeed = !flags['no-seed'];
const startup = startDevServer(process.env, {shouldSeed});

// A signal during startup waits for it, so that no database is left half seeded.
registerShutdown(async ({err}) => {
  if (err) {
    console.error(err);
  }
  await (await startup).close();
});

const {url} = await startup.catch(exitOnStartupError);
console.log(
  [
    `Foyer API      ${url}`,
    `Admin console  ${url}/admin`,
    `Dev page       ${url}/dev  (inbox, card reader, sample codes)`,
    ...(shouldSeed ? ['', 'Logins', ...formatLogins()] : []),
    '',
  ].join('\n'),
);
