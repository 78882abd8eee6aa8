import { useTranslation } from 'react-i18next';

import { describeResource } from './describeResource';
import { KIND_APPEARANCE } from './resourceAppearance';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/list/ListRow';

/** An `availability` badge shares a line with the description, which is then shorter. */
export function ResourceRow({ resource, availability, ...rowProps }) {
  const { t } = useTranslation();
  const description = describeResource(t, resource, { isKindOptional: Boolean(availability) });
  return (
    <ListRow
      leading={<IconTile {...KIND_APPEARANCE[resource.kind]} />}
      title={resource.name}
      {...(availability ? { detail: description, badge: availability } : { subtitle: description })}
      {...rowProps}
    />
  );
}
