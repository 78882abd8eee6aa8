import { readTranslations } from './readTranslations.mjs';

/**
 * Signs in through the hosted page's popup, and resolves once the sign-in screen is gone.
 *
 * @param {{ workspace: string, email: string, password: string }} login From `getTestLogin`.
 */
export async function signIn({ context, page, language }, { workspace, email, password }) {
  const labels = await readTranslations(language, 'auth');
  const workspaceField = page.getByRole('textbox', { name: labels.workspaceLabel });
  await workspaceField.fill(workspace);

  const [popup] = await Promise.all([
    context.waitForEvent('page'),
    page.getByRole('button', { name: labels.signIn }).click(),
  ]);
  await popup.locator('input[name="email"]').fill(email);
  await popup.locator('input[name="password"]').fill(password);
  await popup.locator('button[type="submit"]').click({ noWaitAfter: true });
  await workspaceField.waitFor({ state: 'hidden' });
}
