import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CallQuickAction } from './CallQuickAction';
import { QuickAction, QuickActionRow } from '../../../components/QuickAction';

export function CompanyQuickActions({ company: { id: companyId, phone } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <QuickActionRow>
      {phone !== null && <CallQuickAction phone={phone} />}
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
