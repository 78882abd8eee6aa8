import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { joinParts } from '../../../components/joinParts';
import { TimelineItem } from '../../../components/Timeline';
import { describeRegisterNumber } from '../../../entities/documents/describeRegisterNumber';
import { DOCUMENT_TYPE_APPEARANCE } from '../../../entities/documents/documentAppearance';
import { useFormatters } from '../../../i18n/useFormatters';

export function DocumentEntry({ entry: { document, at } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDate } = useFormatters();

  return (
    <TimelineItem
      {...DOCUMENT_TYPE_APPEARANCE[document.type]}
      title={document.title}
      subtitle={joinParts([
        formatRelativeDate(at, { isSentenceStart: true }),
        describeRegisterNumber(t, document),
      ])}
      onPress={() => navigation.navigate('DocumentDetail', { id: document.id })}
    />
  );
}
