import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

const CONTROL_STYLE = {
  minHeight: 48,
  padding: '0 16px',
  border: 0,
  font: '17px system-ui, sans-serif',
};
const BUTTON_STYLE = { ...CONTROL_STYLE, background: 'none' };
const FORM_STYLE = {
  background: 'Canvas',
  display: 'grid',
  gridTemplateColumns: '1fr 1fr',
  gap: 12,
  padding: 16,
  borderRadius: '24px 24px 0 0',
};

export function PreviewDateTimePicker({ mode, value, onConfirm, onCancel }) {
  const { t } = useTranslation();

  function handleSubmit(event) {
    event.preventDefault();
    onConfirm(parse(new FormData(event.currentTarget).get('value'), INPUT_FORMATS[mode], value));
  }

  return (
    <Modal transparent onRequestClose={onCancel}>
      <div style={{ flex: 1, display: 'grid', alignContent: 'end', background: '#0006' }}>
        <form onSubmit={handleSubmit} style={FORM_STYLE}>
          <input
            required
            name="value"
            type={mode}
            data-testid="date-time-picker"
            defaultValue={format(value, INPUT_FORMATS[mode])}
            style={{ ...CONTROL_STYLE, gridColumn: 'span 2', borderRadius: 12 }}
          />
          <button type="button" onClick={onCancel} style={BUTTON_STYLE}>
            {t('common.cancel')}
          </button>
          <button type="submit" style={{ ...BUTTON_STYLE, fontWeight: 600 }}>
            {t('common.done')}
          </button>
        </form>
      </div>
    </Modal>
  );
}
