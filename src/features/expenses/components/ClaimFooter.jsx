import { canAddLine } from '@parafa/domain/claims';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ClaimActivity } from './ClaimActivity';
import { DashedButton } from '../../../components/DashedButton';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/list/ListRow';
import { RowGroup } from '../../../components/list/RowGroup';
import { Notice } from '../../../components/Notice';
import { HistoryLink } from '../../../entities/history/HistoryLink';
import { RelatedTasks } from '../../../entities/tasks/RelatedTasks';

/** What follows the lines on a claim's screen. */
export function ClaimFooter({ claim, processes, isEditable }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFull = !canAddLine(claim);

  return (
    <>
      {claim.lines.length === 0 && (
        <RowGroup>
          <ListRow
            leading={<IconTile icon="receipt-outline" tone="accent" />}
            title={t('expenses.detail.noLines.title')}
            subtitle={t('expenses.detail.noLines.message')}
          />
        </RowGroup>
      )}
      {isEditable && isFull && <Notice message={t('errors.field.too_many_lines')} />}
      {isEditable && !isFull && (
        <DashedButton
          label={t('expenses.line.add')}
          onPress={() => navigation.navigate('ClaimLineForm', { id: claim.id })}
        />
      )}
      {claim.history.length > 0 && <ClaimActivity claim={claim} processes={processes} />}
      <RelatedTasks relatedType="expense_claim" relatedId={claim.id} />
      <HistoryLink entity="expense_claim" id={claim.id} />
    </>
  );
}
