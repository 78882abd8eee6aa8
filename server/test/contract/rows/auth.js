import { AUTHORIZE_PARAMETERS, EMAIL, PASSWORD } from '../../support/signIn.js';
import { EVERYONE } from '../support/actors.js';

const { client_id, redirect_uri } = AUTHORIZE_PARAMETERS;

/** These need no access token. Each request carries a credential that the server never issued. */
const PUBLIC_ROWS = [
  { operationId: 'getHealth', statuses: { 200: ['anonymous'] } },
  {
    operationId: 'getSignInPage',
    query: () => AUTHORIZE_PARAMETERS,
    statuses: { 200: ['anonymous'] },
  },
  {
    operationId: 'submitSignInForm',
    body: () => ({ ...AUTHORIZE_PARAMETERS, email: EMAIL, password: PASSWORD }),
    statuses: { 401: ['anonymous'] },
  },
  {
    operationId: 'exchangeCode',
    body: () => ({
      grant_type: 'authorization_code',
      client_id,
      redirect_uri,
      code: 'unknown',
      code_verifier: 'v'.repeat(43),
    }),
    statuses: { 400: ['anonymous'] },
  },
  {
    operationId: 'refreshTokens',
    body: () => ({ refresh_token: 'unknown' }),
    statuses: { 400: ['anonymous'] },
  },
  {
    operationId: 'revokeToken',
    body: () => ({ token: 'unknown' }),
    statuses: { 200: ['anonymous'] },
  },
  {
    operationId: 'getActivationPage',
    query: () => ({ token: 'unknown' }),
    statuses: { 410: ['anonymous'] },
  },
  {
    operationId: 'submitActivationForm',
    body: () => ({ token: 'unknown', password: PASSWORD }),
    statuses: { 410: ['anonymous'] },
  },
];

export const AUTH_ROWS = [
  ...PUBLIC_ROWS,
  {
    operationId: 'changePassword',
    body: () => ({ currentPassword: 'wrong', newPassword: PASSWORD }),
    statuses: { 422: EVERYONE },
  },
  { operationId: 'listSessions', lists: 'session', statuses: { 200: EVERYONE } },
  { operationId: 'revokeOtherSessions', statuses: { 204: EVERYONE } },
  {
    operationId: 'revokeSession',
    record: 'session',
    opaqueIds: ['params.id'],
    statuses: { 204: EVERYONE },
  },
];
