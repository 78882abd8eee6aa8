import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '../../../components/layout/SectionHeader';
import { DetailRow } from '../../../components/list/DetailRow';
import { RowGroup } from '../../../components/list/RowGroup';
import { OptionSheet } from '../../../components/sheet/OptionSheet';
import { AbsenceRow } from '../../../entities/absences/AbsenceRow';
import { useCurrentUser } from '../../../entities/users/useCurrentUser';
import { LANGUAGES } from '../../../i18n/createI18n';
import { usePreferences } from '../../../session/PreferencesProvider';

const APPEARANCE_ICONS = {
  system: 'phone-portrait-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
};

function PreferenceRow({ name, icon, options }) {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`settings.preferences.${name}`);
  const value = preferences[name];

  return (
    <>
      <DetailRow
        icon={icon}
        label={label}
        value={options.find(option => option.value === value).label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        value={value}
        onChange={newValue => preferences.updatePreferences({ [name]: newValue })}
      />
    </>
  );
}

export function PreferencesSection() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const languageOptions = LANGUAGES.map(value => ({
    value,
    label: t(`auth.languageName.${value}`),
  }));
  const appearanceOptions = Object.entries(APPEARANCE_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`settings.appearance.${value}`),
  }));

  return (
    <>
      <SectionHeader title={t('settings.preferences.title')} />
      <RowGroup>
        <PreferenceRow name="language" icon="language-outline" options={languageOptions} />
        <PreferenceRow name="appearance" icon="contrast-outline" options={appearanceOptions} />
        <AbsenceRow user={user} />
      </RowGroup>
    </>
  );
}
