import { useTranslation } from 'react-i18next';

import { DeactivationSheet } from './DeactivationSheet';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/list/ListRow';
import { RowGroup } from '../../../components/list/RowGroup';
import { useSheetSnapshot } from '../../../components/sheet/useSheetSnapshot';
import { useCurrentUser } from '../../../entities/users/useCurrentUser';
import { getAccountStatus } from '../getAccountStatus';

/** Admins are not offered their own deactivation, which would sign them out at once. */
export function AccountActions({ user, onResetPassword }) {
  const { t } = useTranslation();
  const isSelf = useCurrentUser().id === user.id;
  const { snapshot: leaver, openSheet, sheetProps } = useSheetSnapshot();

  return (
    <>
      <RowGroup>
        {getAccountStatus(user) === 'active' && (
          <ListRow
            leading={<IconTile icon="key-outline" tone="info" />}
            title={t('users.link.reset')}
            subtitle={t('users.link.resetHint')}
            hasChevron
            onPress={onResetPassword}
          />
        )}
        {user.active && !isSelf && (
          <ListRow
            leading={<IconTile icon="person-remove-outline" tone="danger" />}
            title={t('users.deactivate.action')}
            titleColor="danger"
            subtitle={t('users.deactivate.hint')}
            onPress={() => openSheet(user)}
          />
        )}
      </RowGroup>
      {leaver && <DeactivationSheet leaver={leaver} {...sheetProps} />}
    </>
  );
}
