const EDIT_APPEARANCE = { icon: 'create-outline', tone: 'neutral' };
const ACTION_APPEARANCE = {
  'add-line': { icon: 'add', tone: 'info' },
  'add-version': { icon: 'attach', tone: 'info' },
  approve: { icon: 'checkmark', tone: 'success' },
  archive: { icon: 'archive-outline', tone: 'neutral' },
  cancel: { icon: 'ban-outline', tone: 'neutral' },
  complete: { icon: 'checkmark', tone: 'success' },
  create: { icon: 'add', tone: 'accent' },
  'end-substitution': { icon: 'return-down-back-outline', tone: 'neutral' },
  'finish-workflow': { icon: 'flag-outline', tone: 'info' },
  'mark-paid': { icon: 'cash-outline', tone: 'accent' },
  'mark-unpaid': { icon: 'arrow-undo-outline', tone: 'warning' },
  reassign: { icon: 'swap-horizontal', tone: 'info' },
  register: { icon: 'bookmark-outline', tone: 'info' },
  reject: { icon: 'close', tone: 'danger' },
  'remove-attachment': { icon: 'trash-outline', tone: 'neutral' },
  'remove-line': { icon: 'trash-outline', tone: 'neutral' },
  restore_backup: { icon: 'refresh', tone: 'warning' },
  return: { icon: 'arrow-undo-outline', tone: 'danger' },
  share: { icon: 'people-outline', tone: 'info' },
  submit: { icon: 'paper-plane-outline', tone: 'info' },
  substitute: { icon: 'airplane-outline', tone: 'neutral' },
  transfer: { icon: 'swap-horizontal', tone: 'info' },
  unarchive: { icon: 'arrow-undo-outline', tone: 'neutral' },
  withdraw: { icon: 'arrow-undo-outline', tone: 'neutral' },
};

export function getActionAppearance(action) {
  return ACTION_APPEARANCE[action] ?? EDIT_APPEARANCE;
}
