import { useRef } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/useFormatters';
import { useTheme } from '../../../theme/ThemeProvider';

const MAX_BAR_HEIGHT = 124;
const MIN_BAR_HEIGHT = 3;

function MonthColumn({ month, currency, fraction, color, hasYear, onPress }) {
  const { colors } = useTheme();
  const { formatMoney, formatMonth, formatNumber, formatShortMonth } = useFormatters();
  const isEmpty = month.count === 0;

  return (
    <Pressable
      role="button"
      aria-label={`${formatMonth(month.from)}: ${formatMoney(month.amount, currency)}`}
      disabled={isEmpty}
      onPress={onPress}
      className="min-w-11 grow items-center justify-end rounded-input px-0.5 pt-1 active:bg-neutral-soft"
    >
      <Text variant="tab" color={isEmpty ? 'muted' : 'text'} isTabular>
        {formatNumber(month.amount, { maxFractionDigits: 0 })}
      </Text>
      <View
        className="mb-1.5 mt-1 w-7 rounded-md"
        style={{
          height: Math.max(fraction * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT),
          backgroundColor: colors[isEmpty ? 'border' : color],
        }}
      />
      <Text variant="caption" color="muted">
        {formatShortMonth(month.from)}
      </Text>
      {/* A blank line keeps the bars of all columns on one baseline. */}
      <Text variant="tab" color="muted">
        {hasYear ? month.from.slice(0, 4) : '\u00A0'}
      </Text>
    </Pressable>
  );
}

/** Scrolls when the months do not fit, and starts at the latest. `color` is a colour role. */
export function MonthChart({ months, currency, color, onPressMonth }) {
  const scrollRef = useRef(null);
  const maxAmount = Math.max(...months.map(month => Number(month.amount)));

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      contentContainerClassName="grow"
      onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
    >
      {months.map((month, index) => (
        <MonthColumn
          key={month.month}
          month={month}
          currency={currency}
          fraction={maxAmount && Number(month.amount) / maxAmount}
          color={color}
          hasYear={index === 0 || month.month.endsWith('-01')}
          onPress={() => onPressMonth(month)}
        />
      ))}
    </ScrollView>
  );
}
