import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useActiveBookings } from '../../../entities/bookings/useActiveBookings';
import { useNow } from '../../../entities/records/useNow';
import { useCurrentUser } from '../../../entities/users/useCurrentUser';
import { MyBookings } from '../components/MyBookings';
import { ResourceList } from '../components/ResourceList';

export function ResourcesScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const now = useNow();
  const [view, setView] = useState('all');
  const bookings = useActiveBookings().filter(booking => booking.end > now);
  const myBookings = bookings.filter(booking => booking.userId === user.id);
  const options = [
    { value: 'all', label: t('resources.view.all') },
    { value: 'mine', label: t('resources.view.mine'), count: myBookings.length },
  ];

  return (
    <Screen>
      <StackHeader title={t('resources.title')} />
      <View className="px-4 pb-3">
        <SegmentedControl options={options} value={view} onChange={setView} />
      </View>
      {view === 'all' ? (
        <ResourceList bookings={bookings} now={now} />
      ) : (
        <MyBookings bookings={myBookings} onBrowse={() => setView('all')} />
      )}
    </Screen>
  );
}
