import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';

export function RowGroup({ children }) {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <View className="overflow-hidden rounded-card border border-border bg-surface">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
