import { normalizeWorkspace } from '@parafa/domain/organisations';
import { normalizeEmail } from '@parafa/domain/users';

import { hashToken } from './randomTokens.js';

const SELECT_ACTIVE_ACCOUNT = `
  SELECT users.id, users.org_id AS orgId, role, email, password_hash AS passwordHash, workspace,
    organisations.name AS organisationName
  FROM users JOIN organisations ON organisations.id = users.org_id
  WHERE active`;

export function findAccount(database, { workspace, email }) {
  return database.getRow(`${SELECT_ACTIVE_ACCOUNT} AND workspace = @workspace AND email = @email`, {
    workspace: normalizeWorkspace(workspace),
    email: normalizeEmail(email),
  });
}

export function findAccountByActivationToken(database, token, now) {
  return database.getRow(
    `${SELECT_ACTIVE_ACCOUNT} AND users.id = (
       SELECT user_id FROM activation_tokens WHERE token_hash = @tokenHash AND expires_at > @now)`,
    { tokenHash: hashToken(token), now: now.toISOString() },
  );
}
