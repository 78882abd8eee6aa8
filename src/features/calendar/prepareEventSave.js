import { editEvent, EVENT_FIELDS, validateEvent } from '@parafa/domain/events';
import { pickFields } from '@parafa/domain/records';

import { buildFormChanges } from '../../sync/changes';

/** Updates `record`, or without one creates an event with `id`. */
export function prepareEventSave(values, { id, record }, slotOptions) {
  const event = editEvent(record, values);
  return {
    label: event.title,
    changes: buildFormChanges('event', pickFields(event, EVENT_FIELDS), { id, record }),
    errors: validateEvent(event, { previous: record ?? {}, ...slotOptions }),
  };
}
