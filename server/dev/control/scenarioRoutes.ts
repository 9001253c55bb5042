import {createLogin, createScenario} from '../scenarios/createScenario.ts';
import {ScenarioSchema} from '../scenarios/schemas.ts';
import type {DevRoutes} from './devPlugin.ts';

export const scenarioRoutes: DevRoutes = async (app, {context}) => {
  app.post('/scenarios', {schema: {body: ScenarioSchema}}, ({body}) =>
    createScenario(context, body),
  );

  app.post('/logins', () => createLogin(context.pool, 'guest'));
};
