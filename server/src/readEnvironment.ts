import dotenv from 'dotenv';

/** The process's variables, completed from `.env` in the working directory. */
export function readEnvironment(): NodeJS.ProcessEnv {
  dotenv.config({quiet: true});
  return process.env;
}
