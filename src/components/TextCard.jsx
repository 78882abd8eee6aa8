import { Card } from './Card';
import { Text } from './Text';

export function TextCard({ title, text }) {
  if (!text) return null;
  return (
    <Card className="gap-1">
      <Text variant="overline" color="muted" role="heading">
        {title}
      </Text>
      <Text selectable>{text}</Text>
    </Card>
  );
}
