import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { ScrollContent } from '../../../components/layout/ScrollContent';
import { EmptyState } from '../../../components/states/EmptyState';
import { ErrorState } from '../../../components/states/ErrorState';
import { GoneState } from '../../../components/states/GoneState';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../theme/ThemeProvider';

/** What the viewer shows for a `status` of `useLocalFile` other than `ready`. */
export function MissingFile({ status, onRetry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ScrollContent>
      {status === 'loading' && (
        <View accessible aria-busy className="grow items-center justify-center gap-4">
          <ActivityIndicator aria-hidden size="large" color={colors.accent} />
          <Text color="muted">{t('attachments.viewer.loading')}</Text>
        </View>
      )}
      {status === 'offline' && (
        <EmptyState
          icon="cloud-offline-outline"
          tone="warning"
          title={t('attachments.viewer.offline.title')}
          message={t('attachments.viewer.offline.message')}
        />
      )}
      {status === 'gone' && <GoneState />}
      {status === 'failed' && <ErrorState onRetry={onRetry} />}
    </ScrollContent>
  );
}
