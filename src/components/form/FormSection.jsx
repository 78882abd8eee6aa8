import { Card } from '../Card';
import { Text } from '../Text';

export function FormSection({ title, children }) {
  return (
    <Card className="gap-3">
      {Boolean(title) && (
        <Text variant="heading" role="heading">
          {title}
        </Text>
      )}
      {children}
    </Card>
  );
}
