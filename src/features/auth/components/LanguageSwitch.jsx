import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { LANGUAGES } from '../../../i18n/createI18n';
import { usePreferences } from '../../../session/PreferencesProvider';

export function LanguageSwitch() {
  const { t } = useTranslation();
  const { language, updatePreferences } = usePreferences();

  return (
    <View
      role="radiogroup"
      aria-label={t('auth.language')}
      className="flex-row items-center justify-center"
    >
      <Icon name="language-outline" size={16} color="muted" />
      {LANGUAGES.map(code => (
        <Pressable
          key={code}
          role="radio"
          aria-checked={code === language}
          onPress={() => updatePreferences({ language: code })}
          className="min-h-11 justify-center px-2 active:opacity-60"
        >
          <Text
            variant={code === language ? 'smallStrong' : 'small'}
            color={code === language ? 'text' : 'muted'}
          >
            {t(`auth.languageName.${code}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
