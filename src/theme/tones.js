/** A tone pairs a fill class with the colour role of the text or icon on it. */
export const TONES = {
  neutral: { fillClass: 'bg-neutral-soft', color: 'muted' },
  accent: { fillClass: 'bg-accent-soft', color: 'accent' },
  info: { fillClass: 'bg-info-soft', color: 'info' },
  success: { fillClass: 'bg-success-soft', color: 'success' },
  warning: { fillClass: 'bg-warning-soft', color: 'warning' },
  danger: { fillClass: 'bg-danger-soft', color: 'danger' },
  overdue: { fillClass: 'bg-danger', color: 'on-solid' },
};

export const TONE_ICONS = {
  danger: 'alert-circle',
  warning: 'warning',
  info: 'information-circle',
  success: 'checkmark-circle',
};
