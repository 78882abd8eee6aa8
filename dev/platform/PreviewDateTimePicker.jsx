import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { Modal } from 'react-native';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

const CONTROL_STYLE = {
  minHeight: 48,
  padding: '0 16px',
  border: 0,
  font: '17px system-ui, sans-serif',
};
const FORM_STYLE = {
  display: 'grid',
  gridTemplateColumns: '1fr 1fr',
  gap: 12,
  padding: 16,
  borderRadius: '24px 24px 0 0',
};

export function PreviewDateTimePicker({ mode, value, labels, colors, onConfirm, onCancel }) {
  const buttonStyle = { ...CONTROL_STYLE, background: 'none', color: colors.accent };

  function handleSubmit(event) {
    event.preventDefault();
    onConfirm(parse(new FormData(event.currentTarget).get('value'), INPUT_FORMATS[mode], value));
  }

  return (
    <Modal transparent onRequestClose={onCancel}>
      <div style={{ flex: 1, display: 'grid', alignContent: 'end', background: colors.scrim }}>
        <form onSubmit={handleSubmit} style={{ ...FORM_STYLE, background: colors.surface }}>
          <input
            required
            name="value"
            type={mode}
            data-testid="date-time-picker"
            defaultValue={format(value, INPUT_FORMATS[mode])}
            style={{ ...CONTROL_STYLE, gridColumn: 'span 2', borderRadius: 12 }}
          />
          <button type="button" onClick={onCancel} style={buttonStyle}>
            {labels.cancel}
          </button>
          <button type="submit" style={{ ...buttonStyle, fontWeight: 600 }}>
            {labels.confirm}
          </button>
        </form>
      </div>
    </Modal>
  );
}
