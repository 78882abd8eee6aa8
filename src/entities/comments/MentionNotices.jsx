import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { listMentionedUserIds } from './mentions';
import { Notice } from '../../components/Notice';
import { selectAccessProblem } from '../access/selectAccessProblem';
import { useUserNames } from '../users/useUserNames';

function MentionNotice({ target, userId, name }) {
  const { t } = useTranslation();
  const problem = useSelector(state =>
    selectAccessProblem(state, target.targetType, target.targetId, userId),
  );
  if (problem === null) return null;

  const canShare = problem === 'unshared';
  return (
    <Notice
      tone={canShare ? 'info' : 'warning'}
      icon="lock-closed-outline"
      message={t(canShare ? 'comments.mention.unshared' : 'comments.mention.restricted', { name })}
    />
  );
}

/** Says which of the mentioned users cannot open the comment's `target`. */
export function MentionNotices({ control, target }) {
  const getUserName = useUserNames();
  const values = useWatch({ control });
  return listMentionedUserIds(values, getUserName).map(id => (
    <MentionNotice key={id} target={target} userId={id} name={getUserName(id)} />
  ));
}
