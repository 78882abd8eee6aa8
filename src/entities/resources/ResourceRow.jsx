import { useTranslation } from 'react-i18next';

import { describeResource, KIND_APPEARANCE } from './resourceAppearance';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/list/ListRow';

export function ResourceRow({ resource, ...rowProps }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile {...KIND_APPEARANCE[resource.kind]} />}
      title={resource.name}
      subtitle={describeResource(t, resource)}
      {...rowProps}
    />
  );
}
