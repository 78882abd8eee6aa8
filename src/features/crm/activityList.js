import { compareStrings } from '../../entities/records/recordKeys';

export const ACTIVITY_LIST = {
  entity: 'activity',
  compare: (first, second) => compareStrings(second.at, first.at),
};
