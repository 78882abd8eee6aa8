import { useNavigation } from '@react-navigation/native';

import { getRecordRoute } from '../records/recordRoutes';

/**
 * Returns an `onSaved` for `useRecordForm`: a new record's detail replaces the form, and an edit goes back.
 *
 * @param {import('./RecordFormLoader').FormSubject} subject
 */
export function useLeaveToDetail({ entity, id, record }) {
  const navigation = useNavigation();
  return function leaveToDetail() {
    if (record) navigation.goBack();
    else navigation.replace(...getRecordRoute(entity, id));
  };
}
