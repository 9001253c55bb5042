import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import type {DevRoutes} from '../control/devPlugin.ts';
import {FakeSettingsSchema} from '../scenarios/schemas.ts';
import {getPageState} from './pageState.ts';

const {resolve} = createRequire(import.meta.url);

const FILES = [
  {url: '/', type: 'text/html; charset=utf-8', path: './index.html'},
  {url: '/page.css', type: 'text/css', path: './page.css'},
  {url: '/inbox.css', type: 'text/css', path: './inbox.css'},
  {url: '/page.js', type: 'text/javascript', path: './page.js'},
  {
    url: '/icon.svg',
    type: 'image/svg+xml',
    path: '../../admin/src/components/logo.svg',
  },
  {
    url: '/inter.woff2',
    type: 'font/woff2',
    path: '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2',
  },
];

/** The dev server has no TLS to upgrade to. */
const helmet = {
  contentSecurityPolicy: {directives: {upgradeInsecureRequests: null}},
};

export const pageRoutes: DevRoutes = async (app, {context, inbox}) => {
  for (const {url, type, path} of FILES) {
    app.get(url, {helmet}, async (_request, reply) =>
      reply.type(type).send(await readFile(resolve(path))),
    );
  }

  app.get('/page-state', () => getPageState(context, inbox));

  // These two apply to every merchant that has no setting of its own.
  const schema = {body: FakeSettingsSchema};

  app.post('/settings', {schema}, async ({body}) => {
    context.fakes.defaults.configure(body);
    return {};
  });

  app.post('/next-settings', {schema}, async ({body}) => {
    context.fakes.defaults.configureNext(body);
    return {};
  });
};
