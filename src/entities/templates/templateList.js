import { createNameComparator } from '../records/recordKeys';

export const TEMPLATE_LIST = {
  entity: 'template',
  compare: createNameComparator(template => template.name),
};
