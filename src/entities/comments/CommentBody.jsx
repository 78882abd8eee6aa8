import { splitByMentions } from './mentions';
import { Text } from '../../components/Text';
import { useUserNames } from '../users/useUserNames';

export function CommentBody({ comment: { body, mentionedUserIds } }) {
  const getUserName = useUserNames();
  const names = mentionedUserIds.map(id => getUserName(id));

  return (
    <Text selectable>
      {splitByMentions(body, names).map(({ text, isMention }, index) =>
        isMention ? (
          <Text key={index} variant="bodyStrong" color="accent">
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
