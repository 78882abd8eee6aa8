import { editEvent, EVENT_FIELDS, validateEvent } from '@parafa/domain/events';
import { getChangedFields, pickFields } from '@parafa/domain/records';

import { buildCreate, buildUpdate } from '../../sync/changes';

/** Updates `record`, or without one creates an event with `id`. */
export function prepareEventSave(values, { id, record }, slotOptions) {
  const event = editEvent(record, values);
  const change = record
    ? buildUpdate('event', record, getChangedFields(record, event, EVENT_FIELDS))
    : buildCreate('event', id, pickFields(event, EVENT_FIELDS));
  return {
    label: event.title,
    changes: [change],
    errors: validateEvent(event, { previous: record ?? {}, ...slotOptions }),
  };
}
