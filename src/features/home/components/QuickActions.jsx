import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { QuickAction, QuickActionRow } from '../../../components/QuickAction';

const ACTIONS = [
  { key: 'document', icon: 'scan-outline', routeName: 'DocumentForm' },
  {
    key: 'receipt',
    icon: 'receipt-outline',
    routeName: 'ClaimLineForm',
    params: { isCameraFirst: true },
  },
  { key: 'booking', icon: 'calendar-outline', routeName: 'Resources' },
  { key: 'call', icon: 'call-outline', routeName: 'ActivityForm' },
];

export function QuickActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <QuickActionRow>
      {ACTIONS.map(({ key, icon, routeName, params }) => (
        <QuickAction
          key={key}
          label={t(`home.action.${key}`)}
          icon={icon}
          onPress={() => navigation.navigate(routeName, params)}
        />
      ))}
    </QuickActionRow>
  );
}
