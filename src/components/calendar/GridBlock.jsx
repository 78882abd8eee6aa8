import { Pressable, View } from 'react-native';

import { MAX_GRID_FONT_SCALE } from './gridMetrics';
import { useFormatters } from '../../i18n/useFormatters';
import { TONES } from '../../theme/tones';
import { Icon } from '../Icon';
import { Text } from '../Text';

/**
 * A period as a grid draws it.
 *
 * @typedef {object} GridItem
 * @property {string} id
 * @property {string} start
 * @property {string} end
 * @property {string} title
 * @property {string} [subtitle]
 * @property {string} tone
 * @property {boolean} [isPending]
 * @property {boolean} [isDraft] Outlined, as what a form is about to save.
 * @property {() => void} [onPress]
 */

const LINE_HEIGHT = 18;
const COMPACT_LINE_HEIGHT = 14;
const VERTICAL_PADDING = 10;
const DRAFT_CLASSES = {
  danger: 'border border-dashed border-danger',
  success: 'border border-dashed border-success',
};

/** @param {{ item: GridItem, height: number, isCompact: boolean }} props `isCompact` is for a week's narrow columns. */
export function GridBlock({ item, height, isCompact }) {
  const { formatPeriod } = useFormatters();
  const { fillClass, color } = TONES[item.tone];
  const lineCount = Math.max(
    1,
    Math.floor((height - VERTICAL_PADDING) / (isCompact ? COMPACT_LINE_HEIGHT : LINE_HEIGHT)),
  );
  const titleLineCount = isCompact ? lineCount : Math.ceil(lineCount / 2);
  const textProps = { color, maxFontSizeMultiplier: MAX_GRID_FONT_SCALE };
  const isPressable = item.onPress !== undefined;

  return (
    <Pressable
      role={isPressable ? 'button' : undefined}
      aria-label={[item.title, formatPeriod(item, { hasDate: true }), item.subtitle]
        .filter(Boolean)
        .join(', ')}
      onPress={item.onPress}
      className={`flex-1 overflow-hidden py-1 ${isCompact ? 'rounded-md px-[3px]' : 'rounded-[10px] px-2.5'} ${fillClass} ${isPressable ? 'active:opacity-60' : ''} ${item.isDraft ? DRAFT_CLASSES[item.tone] : ''}`}
    >
      <View className="flex-row gap-1">
        {item.isPending && !isCompact && (
          <Icon name="cloud-upload-outline" size={15} color={color} />
        )}
        <Text
          {...textProps}
          variant={isCompact ? 'tab' : 'smallStrong'}
          numberOfLines={titleLineCount}
          ellipsizeMode={isCompact ? 'clip' : 'tail'}
          className="flex-1"
        >
          {item.title}
        </Text>
      </View>
      {lineCount > titleLineCount && (
        <Text {...textProps} variant="small" numberOfLines={lineCount - titleLineCount}>
          {[formatPeriod(item), item.subtitle].filter(Boolean).join(' · ')}
        </Text>
      )}
    </Pressable>
  );
}
