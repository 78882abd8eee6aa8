import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { joinParts } from '../../../components/joinParts';
import { ListRow } from '../../../components/list/ListRow';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/useFormatters';
import { sumReimbursements } from '../claimGroups';

function CheckRow({ claims, isSelected, toggleClaims, ...rowProps }) {
  const isChecked = isSelected(claims);
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      leading={
        <Icon
          name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isChecked ? 'accent' : 'muted'}
        />
      }
      onPress={() => toggleClaims(claims)}
    />
  );
}

/** `item` is a claim, or a claimant from `groupByClaimant`, whose row selects all their claims. */
export function PaymentRow({ item, ...selection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatShortDate } = useFormatters();
  const claims = item.claims ?? [item];
  const amount = formatMoney(sumReimbursements(claims), claims[0].currency);

  if (item.user) {
    return (
      <View className="bg-neutral-soft">
        <CheckRow
          {...selection}
          claims={claims}
          title={item.user.displayName}
          subtitle={t('expenses.claimCount', { count: claims.length })}
          trailing={
            <Text variant="heading" isTabular>
              {amount}
            </Text>
          }
        />
      </View>
    );
  }
  return (
    <CheckRow
      {...selection}
      claims={claims}
      title={item.title}
      subtitle={joinParts([amount, formatShortDate(item.submittedAt)])}
      action={
        <IconButton
          icon="chevron-forward"
          color="muted"
          label={t('expenses.payments.open', { title: item.title })}
          onPress={() => navigation.navigate('ClaimDetail', { id: item.id })}
          isPlain
        />
      }
    />
  );
}
