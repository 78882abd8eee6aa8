import { pickFields } from './records.js';
import { checkCurrency, checkRequired, checkRequiredName, collectErrors } from './validation.js';

export const LANGUAGES = ['pl', 'en'];
export const ORGANISATION_FIELDS = ['name', 'currency', 'language', 'timeZone'];
export const ORGANISATION_DEFAULTS = { currency: 'PLN', language: 'pl', timeZone: 'Europe/Warsaw' };

/** The time zones that the form offers. The API takes any IANA name. */
export const COMMON_TIME_ZONES = [
  'Europe/Warsaw',
  'Europe/Berlin',
  'Europe/Prague',
  'Europe/Paris',
  'Europe/London',
  'Europe/Lisbon',
  'Europe/Vilnius',
  'Europe/Bucharest',
  'Europe/Istanbul',
  'America/New_York',
  'America/Chicago',
  'America/Los_Angeles',
];

export function normalizeWorkspace(workspace) {
  return workspace.trim().toLowerCase();
}

export function editOrganisation(organisation, input) {
  const edited = { ...organisation, ...pickFields(input, ORGANISATION_FIELDS) };
  return { ...edited, name: edited.name.trim(), currency: edited.currency.trim().toUpperCase() };
}

export function buildOrganisation(input, { now }) {
  const workspace = normalizeWorkspace(input.workspace);
  return editOrganisation(
    { id: input.id, workspace, ...ORGANISATION_DEFAULTS, createdAt: now },
    input,
  );
}

/** A workspace has up to 63 ASCII letters, digits and inner hyphens. */
function checkWorkspace(workspace) {
  return /^[a-z0-9]([a-z0-9-]{0,61}[a-z0-9])?$/.test(workspace) ? null : 'invalid_workspace';
}

function checkTimeZone(timeZone) {
  try {
    Intl.DateTimeFormat('en', { timeZone });
    return null;
  } catch {
    return 'invalid_time_zone';
  }
}

export function validateOrganisation(organisation) {
  return collectErrors({
    workspace: checkRequired(organisation.workspace) ?? checkWorkspace(organisation.workspace),
    name: checkRequiredName(organisation.name),
    currency: checkRequired(organisation.currency) ?? checkCurrency(organisation.currency),
    language: !LANGUAGES.includes(organisation.language) && 'invalid',
    timeZone: checkTimeZone(organisation.timeZone),
  });
}
