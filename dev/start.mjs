import {existsSync} from 'node:fs';
import concurrently from 'concurrently';

if (existsSync('.env')) {
  process.loadEnvFile('.env');
}

// Metro would otherwise listen on every interface.
const host = process.env.HOST ?? '127.0.0.1';

const {result} = concurrently(
  [
    {name: 'server', command: 'npm --prefix server run dev'},
    {name: 'metro', command: `react-native start --host ${host}`},
    {name: 'preview', command: 'npm run preview'},
  ],
  {killOthersOn: ['success', 'failure'], prefixColors: 'auto'},
);

// The command that failed has already printed its error.
result.catch(() => {
  process.exitCode = 1;
});
