import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { QuickAction, QuickActionRow } from '../../../components/QuickAction';
import { useContactLinks } from '../hooks/useContactLinks';

export function CompanyQuickActions({ company: { id: companyId, phone } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { callPhone } = useContactLinks();

  return (
    <QuickActionRow>
      {phone !== null && (
        <QuickAction
          label={t('crm.link.call')}
          icon="call-outline"
          onPress={() => callPhone(phone)}
        />
      )}
      <QuickAction
        label={t('crm.activity.addNote')}
        icon="chatbubble-outline"
        onPress={() => navigation.navigate('ActivityForm', { companyId, type: 'note' })}
      />
      <QuickAction
        label={t('tasks.task')}
        icon="checkbox-outline"
        onPress={() =>
          navigation.navigate('TaskForm', { relatedType: 'company', relatedId: companyId })
        }
      />
      <QuickAction
        label={t('crm.opportunity.title')}
        icon="trending-up-outline"
        onPress={() => navigation.navigate('OpportunityForm', { companyId })}
      />
    </QuickActionRow>
  );
}
