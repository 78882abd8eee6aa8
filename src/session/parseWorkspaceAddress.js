const ADDRESS_PATTERN = /^([^@\s]+)(?:@(?:(https?):\/\/)?([a-z0-9.-]+(?::\d{1,5})?)\/?)?$/;

/**
 * Reads `workspace` or `workspace@host`.
 *
 * @param {import('../platform/platformTypes').Config} config
 * @returns {{ workspace: string, baseUrl: string } | { errorCode: string }}
 */
export function parseWorkspaceAddress(text, { apiBaseUrl, isHttpAllowed }) {
  const address = text.trim().toLowerCase();
  if (address === '') return { errorCode: 'required' };

  const match = ADDRESS_PATTERN.exec(address);
  if (!match) return { errorCode: 'invalid_workspace' };

  const [, workspace, protocol = 'https', host] = match;
  const baseUrl = host ? `${protocol}://${host}` : apiBaseUrl;
  if (!baseUrl) return { errorCode: 'host_required' };
  if (!baseUrl.startsWith('https://') && !isHttpAllowed) return { errorCode: 'https_required' };
  return { workspace, baseUrl };
}
