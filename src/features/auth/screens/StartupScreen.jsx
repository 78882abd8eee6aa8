import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { BrandMark } from '../../../components/BrandMark';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { ErrorState } from '../../../components/states/ErrorState';
import { TextLink } from '../../../components/TextLink';
import { useSessionManager } from '../../../session/SessionContext';
import { useTheme } from '../../../theme/ThemeProvider';

/** Shown until there is something to navigate. With `errorMessage` it offers a retry and a sign-out. */
export function StartupScreen({ errorMessage, onRetry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sessionManager = useSessionManager();

  return (
    <Screen>
      {errorMessage ? (
        <ScrollContent>
          <ErrorState message={errorMessage} onRetry={onRetry} />
          <TextLink label={t('auth.signOut')} onPress={sessionManager.signOut} />
        </ScrollContent>
      ) : (
        <View className="flex-1 items-center justify-center gap-6">
          <BrandMark size={72} />
          <ActivityIndicator color={colors.muted} aria-label={t('common.loading')} />
        </View>
      )}
    </Screen>
  );
}
