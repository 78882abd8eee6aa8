import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark } from '../../../components/BrandMark';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/form/TextField';
import { Screen } from '../../../components/layout/Screen';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { LanguageSwitch } from '../components/LanguageSwitch';
import { useSignIn } from '../hooks/useSignIn';

// Room under the focused field for its hint and the button.
const KEYBOARD_OFFSET = 130;

export function SignInScreen({ isExpired }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { control, signIn, isSigningIn, hasFailed } = useSignIn();

  return (
    <Screen>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom + 12 }}
      >
        <View className="grow gap-5 px-6 pb-6 pt-16">
          <View className="mb-1 flex-row items-center gap-3.5">
            <BrandMark size={60} />
            <Text variant="display">{t('auth.productName')}</Text>
          </View>
          <View className="mb-3 gap-3">
            <Text variant="headline" role="heading">
              {t('auth.headline')}
              {'\n'}
              <Text variant="headline" color="focus">
                {t('auth.headlineAccent')}
              </Text>
            </Text>
            <Text color="muted">{t('auth.introduction')}</Text>
          </View>
          {isExpired && !hasFailed && <Notice tone="info" message={t('auth.sessionExpired')} />}
          <TextField
            control={control}
            name="workspaceAddress"
            label={t('auth.workspaceLabel')}
            hint={t('auth.workspaceHint')}
            icon="business-outline"
            autoCapitalize="none"
            autoCorrect={false}
            inputMode="email"
            enterKeyHint="go"
            onSubmitEditing={signIn}
          />
          {hasFailed && <Notice tone="danger" message={t('auth.signInFailed')} />}
          <Button
            label={t('auth.signIn')}
            trailingIcon="arrow-forward"
            isBusy={isSigningIn}
            onPress={signIn}
          />
        </View>
        <LanguageSwitch />
      </KeyboardAwareScrollView>
    </Screen>
  );
}
