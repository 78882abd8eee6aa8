import { Text } from '../Text';

export function SectionHeader({ title, tone = 'neutral' }) {
  return (
    <Text variant="overline" role="heading" color={tone === 'danger' ? 'danger' : 'muted'}>
      {title}
    </Text>
  );
}
