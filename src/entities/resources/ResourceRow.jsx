import { useTranslation } from 'react-i18next';

import { describeResource, KIND_APPEARANCE } from './resourceAppearance';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/list/ListRow';

/** An `availability` badge shares a line with the description, and wraps below it on a narrow phone. */
export function ResourceRow({ resource, availability, ...rowProps }) {
  const { t } = useTranslation();
  const description = describeResource(t, resource);
  return (
    <ListRow
      leading={<IconTile {...KIND_APPEARANCE[resource.kind]} />}
      title={resource.name}
      {...(availability ? { detail: description, badge: availability } : { subtitle: description })}
      {...rowProps}
    />
  );
}
