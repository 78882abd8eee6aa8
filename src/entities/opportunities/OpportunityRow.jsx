import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { applyRunningProcess } from './applyRunningProcess';
import { OpportunityBadges } from './OpportunityBadges';
import { Avatar } from '../../components/Avatar';
import { RowFrame } from '../../components/list/RowFrame';
import { TitleWithValue } from '../../components/list/TitleWithValue';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { selectRunningProcessByTargetId } from '../processes/processSelectors';
import { useUserNames } from '../users/useUserNames';

export const OpportunityRow = memo(function OpportunityRow({ opportunity, isStageShown }) {
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const getUserName = useUserNames();
  const { id, title, companyName, value, currency, ownerId } = opportunity;
  const process = useSelector(state => selectRunningProcessByTargetId(state).get(id));

  return (
    <RowFrame onPress={() => navigation.navigate('OpportunityDetail', { id })}>
      <View className="flex-1 gap-px">
        <TitleWithValue title={title} value={formatMoney(value, currency)} />
        <Text variant="small" color="muted" numberOfLines={1}>
          {companyName}
        </Text>
        <View className="mt-1.5 flex-row flex-wrap items-center gap-1.5">
          <Avatar name={getUserName(ownerId)} size="small" />
          <OpportunityBadges
            opportunity={applyRunningProcess(opportunity, process)}
            isStageShown={isStageShown}
          />
        </View>
      </View>
    </RowFrame>
  );
});
