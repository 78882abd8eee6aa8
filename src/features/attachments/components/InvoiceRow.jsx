import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { IconTile } from '../../../components/IconTile';
import { DetailRow } from '../../../components/list/DetailRow';
import { Text } from '../../../components/Text';

function CaptionLines({ captions }) {
  return captions.map(caption => (
    <Text key={caption} variant="small" color="muted" selectable>
      {caption}
    </Text>
  ));
}

/** A party or a bank account. Its text is never truncated, and can be copied. */
function IconRow({ icon, tone, label, title, captions }) {
  return (
    <View className="flex-row items-start gap-3 px-3.5 py-3">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <Text variant="overline" color="muted">
          {label}
        </Text>
        {Boolean(title) && (
          <Text variant="bodyStrong" selectable>
            {title}
          </Text>
        )}
        <CaptionLines captions={captions} />
      </View>
    </View>
  );
}

function LineRow({ title, caption, amount, badgeLabel }) {
  const color = badgeLabel ? 'muted' : 'text';
  return (
    <View accessible className="gap-1 px-3.5 py-3">
      {Boolean(badgeLabel) && (
        <View className="flex-row">
          <Badge label={badgeLabel} />
        </View>
      )}
      <Text variant="bodyStrong" color={color}>
        {title}
      </Text>
      <View className="flex-row flex-wrap items-baseline gap-x-3">
        <Text variant="small" color="muted" className="shrink">
          {caption}
        </Text>
        <Text color={color} isTabular className="grow text-right">
          {amount}
        </Text>
      </View>
    </View>
  );
}

function TotalRow({ label, value }) {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-3 p-3.5">
      <Text variant="heading">{label}</Text>
      <Text variant="heading" isTabular>
        {value}
      </Text>
    </View>
  );
}

const ROW_COMPONENTS = { detail: DetailRow, icon: IconRow, line: LineRow, total: TotalRow };

/** `row` comes from `buildInvoiceSections`. */
export function InvoiceRow({ row }) {
  const Row = ROW_COMPONENTS[row.layout];
  return <Row {...row} />;
}
