// One server process: src/main.ts with the adapters pointed at the loopback fakes.
import {loadConfig} from '../../src/config.ts';
import {createProcessor} from '../../src/processors/createProcessor.ts';
import {createContext, startServer} from '../../src/server.ts';
import {registerShutdown} from '../../src/shutdown.ts';

const endpoints = JSON.parse(process.env.PROCESSOR_ENDPOINTS);

/** The adapter method after which the process kills itself. The parent process sets it. */
let crashMethodName;

/** Kills the process once the processor has acted, before its caller sees the outcome. */
function addCrashPoint(processor) {
  return new Proxy(processor, {
    get(target, name) {
      if (typeof target[name] !== 'function') {
        return target[name];
      }
      return async (...args) => {
        const outcome = await target[name](...args);
        if (name === crashMethodName && outcome.status !== 'failed') {
          process.kill(process.pid, 'SIGKILL');
        }
        return outcome;
      };
    },
  });
}

const config = loadConfig(process.env);
const context = createContext(config, credentials =>
  addCrashPoint(createProcessor(credentials, endpoints)),
);
const server = await startServer(config, context);
registerShutdown(async ({err}) => {
  context.logger[err ? 'error' : 'info']({err}, 'shutting down');
  await server.close();
});

process.on('message', methodName => (crashMethodName = methodName));
process.on('disconnect', () => process.exit());
process.send(server.url);
