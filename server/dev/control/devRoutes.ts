import {pageRoutes} from '../page/pageRoutes.ts';
import {portraitRoutes} from '../seed/portraits.ts';
import type {DevRoutes} from './devPlugin.ts';
import {inboxRoutes} from './inboxRoutes.ts';
import {jobRoutes} from './jobRoutes.ts';
import {merchantRoutes} from './merchantRoutes.ts';
import {scenarioRoutes} from './scenarioRoutes.ts';
import {ticketRoutes} from './ticketRoutes.ts';

const DEV_ROUTES = [
  pageRoutes,
  scenarioRoutes,
  merchantRoutes,
  inboxRoutes,
  jobRoutes,
  ticketRoutes,
  portraitRoutes,
];

export const devRoutes: DevRoutes = async (app, {context, inbox}) => {
  for (const routes of DEV_ROUTES) {
    await app.register(routes, {context, inbox});
  }
};
