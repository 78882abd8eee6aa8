import { pickFields } from './records.js';
import { checkRequiredName, collectErrors } from './validation.js';

export const RESOURCE_KINDS = ['room', 'vehicle', 'equipment'];
export const RESOURCE_FIELDS = ['name', 'kind', 'capacity', 'active'];

const MAX_CAPACITY = 10_000;

export function editResource(resource, input) {
  const edited = { ...resource, ...pickFields(input, RESOURCE_FIELDS) };
  return { ...edited, name: edited.name.trim() };
}

export function buildResource(input, { now }) {
  return editResource({ id: input.id, capacity: null, active: true, createdAt: now }, input);
}

function isValidCapacity(capacity) {
  return Number.isInteger(capacity) && capacity >= 1 && capacity <= MAX_CAPACITY;
}

export function validateResource({ name, capacity }) {
  return collectErrors({
    name: checkRequiredName(name),
    capacity: capacity !== null && !isValidCapacity(capacity) && 'invalid_capacity',
  });
}

export function getResourceSearchValues(resource) {
  return [resource.name];
}
