import { useTranslation } from 'react-i18next';

import { Sheet } from './Sheet';
import { useCloseThenRun } from './useCloseThenRun';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { ListRow } from '../list/ListRow';
import { RowGroup } from '../list/RowGroup';

const MARK_ICONS = {
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
};

function OptionRow({ option, role, isChecked, onPress }) {
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      leading={option.icon && <IconTile icon={option.icon} tone={option.tone} />}
      title={option.label}
      subtitle={option.subtitle}
      trailing={
        <Icon
          name={MARK_ICONS[role][isChecked ? 'checked' : 'unchecked']}
          size={22}
          color={isChecked ? 'accent' : 'muted'}
        />
      }
      onPress={onPress}
    />
  );
}

function SingleOptionSheet({ options, value, onChange, onClose, ...sheetProps }) {
  const { closeThenRun, onClosed } = useCloseThenRun(onClose);
  return (
    <Sheet {...sheetProps} onClose={onClose} onClosed={onClosed}>
      <RowGroup>
        {options.map(option => (
          <OptionRow
            key={String(option.value)}
            role="radio"
            option={option}
            isChecked={option.value === value}
            onPress={() => closeThenRun(() => onChange(option.value))}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

function MultipleOptionSheet({ options, value: values, onChange, onClose, ...sheetProps }) {
  const { t } = useTranslation();
  const toggleValue = toggled =>
    onChange(
      values.includes(toggled) ? values.filter(value => value !== toggled) : [...values, toggled],
    );
  const actions = (
    <>
      <Button
        label={t('common.clear')}
        variant="secondary"
        isDisabled={values.length === 0}
        onPress={() => onChange([])}
      />
      <Button label={t('common.done')} onPress={onClose} />
    </>
  );
  return (
    <Sheet {...sheetProps} onClose={onClose} actions={actions}>
      <RowGroup>
        {options.map(option => (
          <OptionRow
            key={String(option.value)}
            role="checkbox"
            option={option}
            isChecked={values.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

/**
 * With `isMultiple`, `value` is an array and the sheet stays open after a change.
 *
 * @param {{ options: { value: unknown, label: string, subtitle?: string, icon?: string,
 *   tone?: string }[] }} props
 */
export function OptionSheet({ isMultiple = false, ...props }) {
  return isMultiple ? <MultipleOptionSheet {...props} /> : <SingleOptionSheet {...props} />;
}
