import type {FastifyInstance, FastifyRequest} from 'fastify';
import type {Database} from '../db/query.ts';
import {ProblemError, requireFound} from '../http/problem.ts';
import {UUID_PATTERN} from '../http/schemaTypes.ts';
import {
  findAccess,
  findSignedInUser,
  isResourceParameter,
  type ResourceParameter,
} from '../modules/auth/accessQueries.ts';
import type {Actor, SignedInUser} from '../modules/auth/actor.ts';
import {hasPermission, type Permission} from '../modules/auth/permissions.ts';
import {hashToken} from '../utils/codes.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A permission is checked in the organization that owns the first path parameter. */
    access?: 'public' | 'signed_in' | Permission;
  }
  interface FastifyRequest {
    /** Set unless the route is public. */
    user: SignedInUser;
    /** Set when the route requires a permission. */
    actor: Actor;
  }
}

const UUID = new RegExp(UUID_PATTERN);

function getTokenHash(request: FastifyRequest): Buffer {
  const token = request.headers.authorization?.replace(/^Bearer /i, '');
  return hashToken(token ?? '');
}

function createUnauthenticatedError(): ProblemError {
  return new ProblemError(
    'unauthenticated',
    'The bearer token is missing, expired or revoked.',
  );
}

async function authenticateRequest(db: Database, request: FastifyRequest) {
  const user = await findSignedInUser(db, getTokenHash(request));
  if (!user) {
    throw createUnauthenticatedError();
  }
  request.user = user;
}

async function authorizeRequest(
  db: Database,
  request: FastifyRequest,
  permission: Permission,
  parameter: ResourceParameter,
) {
  const id = (request.params as Record<ResourceParameter, string>)[parameter];
  const access = await findAccess(
    db,
    getTokenHash(request),
    parameter,
    UUID.test(id) ? id : null,
  );
  if (!access) {
    throw createUnauthenticatedError();
  }
  const {isSuspended, ...identity} = access;
  const role = requireFound(access.role, parameter);
  if (isSuspended) {
    throw new ProblemError(
      'organization_suspended',
      'The organization is suspended.',
    );
  }
  if (!hasPermission(role, permission)) {
    throw new ProblemError(
      'not_permitted',
      `Role ${role} lacks the ${permission} permission.`,
    );
  }
  request.actor = {...identity, role};
  request.user = request.actor;
}

/** Enforces `config.access` on every later route, and refuses a route without it. */
export function registerAuthorization(
  app: FastifyInstance,
  db: Database,
): void {
  app.decorateRequest('user');
  app.decorateRequest('actor');

  app.addHook('onRoute', route => {
    const access = route.config?.access;
    if (!access) {
      throw new Error(`${route.method} ${route.url} has no config.access.`);
    }
    if (access === 'public') {
      return;
    }
    const hooks = [route.onRequest ?? []].flat();
    if (access === 'signed_in') {
      route.onRequest = [...hooks, request => authenticateRequest(db, request)];
      return;
    }
    const parameter = route.url.match(/:(\w+)/)?.[1] ?? '';
    if (!isResourceParameter(parameter)) {
      throw new Error(
        `${route.method} ${route.url} requires ${access}, but its first parameter has no owner query.`,
      );
    }
    route.onRequest = [
      ...hooks,
      request => authorizeRequest(db, request, access, parameter),
    ];
  });
}
