import { Sheet } from './Sheet';
import { useCloseThenRun } from './useCloseThenRun';
import { IconTile } from '../IconTile';
import { ListRow } from '../list/ListRow';
import { RowGroup } from '../list/RowGroup';

/**
 * An action's `onPress` runs after the sheet has closed. Falsy entries of `actions` are skipped.
 *
 * @param {{ actions: { icon: string, title: string, subtitle?: string, tone?: string,
 *   isDanger?: boolean, onPress: () => void }[] }} props
 */
export function ActionSheet({ actions, onClose, children, ...sheetProps }) {
  const { closeThenRun, onClosed } = useCloseThenRun(onClose);
  return (
    <Sheet {...sheetProps} onClose={onClose} onClosed={onClosed}>
      {children}
      <RowGroup>
        {actions.filter(Boolean).map(({ icon, title, subtitle, tone, isDanger, onPress }) => (
          <ListRow
            key={title}
            leading={<IconTile icon={icon} tone={isDanger ? 'danger' : tone} />}
            title={title}
            titleColor={isDanger ? 'danger' : 'text'}
            subtitle={subtitle}
            hasChevron={!isDanger}
            onPress={() => closeThenRun(onPress)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
