import { useTranslation } from 'react-i18next';

import { Input } from './form/Input';
import { IconButton } from './IconButton';

export function SearchField({ value, onChangeText, placeholder, ...inputProps }) {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      aria-label={t('common.search')}
      icon="search-outline"
      value={value}
      onChangeText={onChangeText}
      placeholder={placeholder ?? t('common.search')}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
            isPlain
          />
        )
      }
      {...inputProps}
    />
  );
}
