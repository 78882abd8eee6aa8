import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { usePlatform } from '../../platform/PlatformContext';
import { selectFailedSave } from '../../sync/queueSelectors';
import { MissingRecordScreen } from '../records/MissingRecordScreen';
import { useRecord } from '../records/useRecord';

/**
 * What a form screen opened with. It stays the same while the form is open, whatever syncs meanwhile.
 *
 * @typedef {object} FormSubject
 * @property {string} entity
 * @property {string} id A new id for a new record.
 * @property {object} [record] Absent for a new record.
 * @property {object} [failedSave] Present when the form reopens with the input of a failed change.
 */

/**
 * Reads the route's `id` and `failedSaveId`, and renders `children(subject)` once it is known.
 */
export function RecordFormLoader({ entity, title, children }) {
  const { crypto } = usePlatform();
  const { id, failedSaveId } = useRoute().params ?? {};
  const failedSave = useSelector(state => selectFailedSave(state, failedSaveId));
  const [subject, setSubject] = useState(null);
  const { record, status, refresh } = useRecord(entity, subject ? undefined : id);

  if (subject) return children(subject);

  const isRecreated = failedSave !== undefined && (status === 'gone' || failedSave.form.isNew);
  if (record) setSubject({ entity, id, record, failedSave });
  else if (!id || isRecreated) setSubject({ entity, id: crypto.generateId(), failedSave });
  return <MissingRecordScreen title={title} status={status} onRetry={refresh} />;
}
