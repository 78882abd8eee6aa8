import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClaimHistory } from './ClaimHistory';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { CommentThread } from '../../../entities/comments/CommentThread';
import { useComments } from '../../../entities/comments/useComments';
import { ProcessHistory } from '../../../entities/processes/ProcessHistory';

/** For a claim that has been submitted at least once. */
export function ClaimActivity({ claim, processes }) {
  const { t } = useTranslation();
  const { comments } = useComments('expense_claim', claim.id);
  const [segment, setSegment] = useState(useRoute().params.segment ?? 'history');
  const options = [
    { value: 'history', label: t('expenses.detail.history') },
    { value: 'comments', label: t('expenses.detail.comments'), count: comments.length },
  ];

  return (
    <>
      <SegmentedControl options={options} value={segment} onChange={setSegment} />
      {segment === 'history' ? (
        <>
          <ClaimHistory history={claim.history} />
          {processes.length > 0 && <SectionHeading title={t('navigation.workflow')} />}
          <ProcessHistory processes={processes} />
        </>
      ) : (
        <CommentThread targetType="expense_claim" targetId={claim.id} label={claim.title} />
      )}
    </>
  );
}
