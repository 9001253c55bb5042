import {Type} from 'typebox';
import type {Routes} from '../../http/api.ts';
import {createSinglePage} from '../../http/pagination.ts';
import {Email, Input, NoContent, Page} from '../../http/schemaTypes.ts';
import {deleteAuthSession} from './authSessions.ts';
import {listMemberships} from './memberships.ts';
import {MembershipSchema, SignInRequestSchema, UserSchema} from './schemas.ts';
import {signIn} from './signIn.ts';
import {requestSignInCode} from './signInCodes.ts';

export const authRoutes: Routes = async (app, {context: {pool}}) => {
  app.post(
    '/auth/sign-in-codes',
    {
      config: {access: 'public'},
      schema: {
        operationId: 'requestSignInCode',
        summary: 'E-mail a one-time code, if the address has an account',
        tags: ['auth'],
        body: Input({email: Email}),
        response: {204: NoContent},
      },
    },
    async (request, reply) => {
      await requestSignInCode(pool, request.body.email);
      return reply.status(204).send(null);
    },
  );

  app.post(
    '/auth/sign-in',
    {
      config: {access: 'public'},
      schema: {
        operationId: 'signIn',
        summary: 'Exchange a password or a one-time code for a session token',
        tags: ['auth'],
        body: SignInRequestSchema,
        response: {200: Type.Object({token: Type.String()})},
      },
    },
    async request => ({token: await signIn(pool, request.body)}),
  );

  app.post(
    '/auth/sign-out',
    {
      config: {access: 'signed_in'},
      schema: {
        operationId: 'signOut',
        summary: 'Revoke the session token',
        tags: ['auth'],
        response: {204: NoContent},
      },
    },
    async (request, reply) => {
      await deleteAuthSession(pool, request.user.authSessionId);
      return reply.status(204).send(null);
    },
  );

  app.get(
    '/auth/user',
    {
      config: {access: 'signed_in'},
      schema: {
        operationId: 'getCurrentUser',
        summary: 'Get the signed-in user',
        tags: ['auth'],
        response: {200: UserSchema},
      },
    },
    async ({user}) => ({id: user.userId, email: user.email}),
  );

  app.get(
    '/memberships',
    {
      config: {access: 'signed_in'},
      schema: {
        operationId: 'listMemberships',
        summary: "List the user's organizations, roles and permissions",
        tags: ['auth'],
        response: {200: Page(MembershipSchema)},
      },
    },
    async ({user}) =>
      createSinglePage(await listMemberships(pool, user.userId)),
  );
};
