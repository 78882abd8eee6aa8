import { COMMON_CURRENCIES } from '@parafa/domain/money';
import { COMMON_TIME_ZONES } from '@parafa/domain/organisations';
import { useTranslation } from 'react-i18next';

import { FormSection } from '../../../components/form/FormSection';
import { SelectField } from '../../../components/form/SelectField';
import { TextField } from '../../../components/form/TextField';
import { FormScreen } from '../../../components/layout/FormScreen';
import { showToast } from '../../../components/toast/showToast';
import { useOrganisation } from '../../../entities/organisations/useOrganisation';
import { OfflineNotice } from '../../../entities/saves/OfflineNotice';
import { SaveActions } from '../../../entities/saves/SaveActions';
import { useOnlineForm } from '../../../entities/saves/useOnlineForm';
import { prepareOrganisationRequest } from '../prepareOrganisationRequest';

/** The current value is offered even when it is not a common one. */
function toOptions(commonValues, currentValue, getLabel) {
  const values = new Set([...commonValues, currentValue]);
  return [...values].map(value => ({ value, label: getLabel(value) }));
}

export function OrganisationFormScreen({ navigation }) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const { name, currency, timeZone } = organisation;
  const { form, submitForm, isSaving, errorMessage } = useOnlineForm(organisation, {
    name,
    currency,
    timeZone,
  });

  const saveOrganisation = () =>
    submitForm(prepareOrganisationRequest, () => {
      navigation.goBack();
      showToast({ message: t('admin.saved') });
    });

  return (
    <FormScreen
      title={t('admin.menu.organisation.title')}
      actions={
        <SaveActions errorMessage={errorMessage} isBusy={isSaving} onPress={saveOrganisation} />
      }
    >
      <OfflineNotice message={t('admin.organisation.offline')} />
      <FormSection>
        <TextField
          control={form.control}
          name="name"
          label={t('admin.organisation.name')}
          autoCapitalize="words"
        />
        <SelectField
          control={form.control}
          name="currency"
          label={t('admin.organisation.currency')}
          hint={t('admin.organisation.currencyHint')}
          options={toOptions(COMMON_CURRENCIES, currency, code => code)}
        />
        <SelectField
          control={form.control}
          name="timeZone"
          label={t('admin.organisation.timeZone')}
          hint={t('admin.organisation.timeZoneHint')}
          options={toOptions(COMMON_TIME_ZONES, timeZone, zone =>
            t(`admin.timeZones.${zone}`, zone),
          )}
        />
      </FormSection>
    </FormScreen>
  );
}
