import { useCallback, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { findMentionQuery, insertMention } from './mentions';
import { Chip, ChipRow } from '../../components/Chip';
import { TextField } from '../../components/form/TextField';
import { useRecordList } from '../records/useRecordList';
import { useCurrentUser } from '../users/useCurrentUser';
import { USER_LIST } from '../users/userList';

/** Two lines of chips, which fit between the field and the keyboard. */
const MAX_SUGGESTION_COUNT = 4;

function MentionSuggestions({ query, onSelect }) {
  const authorId = useCurrentUser().id;
  const filter = useCallback(user => user.active && user.id !== authorId, [authorId]);
  const { records } = useRecordList(USER_LIST, { query, filter, params: null });
  if (records.length === 0) return null;

  return (
    <ChipRow isWrapping>
      {records.slice(0, MAX_SUGGESTION_COUNT).map(user => (
        <Chip key={user.id} icon="at" label={user.displayName} onPress={() => onSelect(user)} />
      ))}
    </ChipRow>
  );
}

/** Edits the form's `body`. Typing @ offers users, and picking one adds to `mentionedUserIds`. */
export function CommentField({ form }) {
  const { t } = useTranslation();
  const body = useWatch({ control: form.control, name: 'body' });
  const [selectionEnd, setSelectionEnd] = useState(null);
  const caretIndex = selectionEnd ?? body.length;
  const query = findMentionQuery(body, caretIndex);

  function addMention({ id, displayName }) {
    form.setValue('body', insertMention(body, caretIndex, displayName), { shouldDirty: true });
    form.setValue('mentionedUserIds', [...form.getValues('mentionedUserIds'), id]);
    setSelectionEnd(null);
    form.setFocus('body');
  }

  return (
    <>
      <TextField
        control={form.control}
        name="body"
        label={t('comments.body')}
        placeholder={t('comments.placeholder')}
        hint={query === null ? t('comments.mention.hint') : undefined}
        onSelectionChange={event => setSelectionEnd(event.nativeEvent.selection.end)}
        multiline
        autoFocus
      />
      {query !== null && <MentionSuggestions query={query} onSelect={addMention} />}
    </>
  );
}
