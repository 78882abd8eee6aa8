import { Pressable, useWindowDimensions, View } from 'react-native';

import { MAX_GRID_FONT_SCALE } from './gridMetrics';
import { useFormatters } from '../../i18n/useFormatters';
import { TONES } from '../../theme/tones';
import { Icon } from '../Icon';
import { joinParts } from '../joinParts';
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
const MIN_COMPACT_FONT_SCALE = 0.8;
const VERTICAL_PADDING = 10;
const DRAFT_CLASSES = {
  danger: 'border border-dashed border-danger',
  success: 'border border-dashed border-success',
};

function useLineCount(height, lineHeight) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_GRID_FONT_SCALE);
  return Math.max(1, Math.floor((height - VERTICAL_PADDING) / (lineHeight * fontScale)));
}

/** One word a line, because a column this narrow would break most words in the middle. */
function CompactContent({ item, height, color }) {
  const lineCount = useLineCount(height, COMPACT_LINE_HEIGHT);
  const lines = lineCount === 1 ? [item.title] : item.title.split(/\s+/, lineCount);
  return lines.map((line, index) => (
    <Text
      key={index}
      variant="tab"
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      minimumFontScale={MIN_COMPACT_FONT_SCALE}
      maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
    >
      {line}
    </Text>
  ));
}

/** Overlapping items share a week's column, which leaves room for one letter each. */
function InitialContent({ item, color }) {
  const [initial] = item.title;
  return (
    <Text
      variant="tab"
      color={color}
      maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      className="text-center"
    >
      {initial}
    </Text>
  );
}

function FullContent({ item, height, color, hasOverlap }) {
  const { formatPeriod } = useFormatters();
  const lineCount = useLineCount(height, LINE_HEIGHT);
  const titleLineCount = Math.ceil(lineCount / 2);
  const detailLineCount = lineCount - titleLineCount;
  const isSubtitleShown = !hasOverlap || detailLineCount > 1;
  const textProps = { color, maxFontSizeMultiplier: MAX_GRID_FONT_SCALE };
  return (
    <>
      <View className="flex-row gap-1">
        {item.isPending && <Icon name="cloud-upload-outline" size={15} color={color} />}
        <Text
          {...textProps}
          variant="smallStrong"
          numberOfLines={titleLineCount}
          className="flex-1"
        >
          {item.title}
        </Text>
      </View>
      {detailLineCount > 0 && (
        <Text {...textProps} variant="small" numberOfLines={detailLineCount}>
          {joinParts([formatPeriod(item), isSubtitleShown && item.subtitle])}
        </Text>
      )}
    </>
  );
}

/**
 * `isCompact` is for a week's narrow columns. `isEndClipped` moves the bottom edge out of the
 * parent, so that the block does not seem to end with the grid's last hour.
 *
 * @param {{ item: GridItem, height: number, isCompact: boolean, hasOverlap?: boolean, isEndClipped?: boolean }} props
 */
export function GridBlock({ item, height, isCompact, hasOverlap = false, isEndClipped = false }) {
  const { formatPeriod } = useFormatters();
  const { fillClass, color } = TONES[item.tone];
  const NarrowContent = hasOverlap ? InitialContent : CompactContent;
  const Content = isCompact ? NarrowContent : FullContent;
  const paddingClass = hasOverlap ? 'px-1.5' : 'px-2.5';
  const shapeClass = isCompact ? 'rounded-md px-0.5' : `rounded-[10px] ${paddingClass}`;
  const pressClass = item.onPress ? 'active:opacity-60' : '';
  const draftClass = item.isDraft ? DRAFT_CLASSES[item.tone] : '';
  const endClass = isEndClipped ? '-mb-3' : '';

  return (
    <Pressable
      role={item.onPress && 'button'}
      aria-label={[item.title, formatPeriod(item, { hasDate: true }), item.subtitle]
        .filter(Boolean)
        .join(', ')}
      onPress={item.onPress}
      className={`flex-1 overflow-hidden py-1 ${shapeClass} ${fillClass} ${pressClass} ${draftClass} ${endClass}`}
    >
      <Content item={item} height={height} color={color} hasOverlap={hasOverlap} />
    </Pressable>
  );
}
