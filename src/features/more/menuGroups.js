import { canApprove, isAdmin } from '@parafa/domain/users';

import { selectExpensesSubtitle } from './selectExpensesSubtitle';
import { selectAttentionCount } from './syncBadge';

/**
 * A row of the menu. Its texts are `more.menu.<key>.title` and `more.menu.<key>.subtitle`.
 *
 * @typedef {object} MenuItem
 * @property {string} key
 * @property {string} routeName
 * @property {string} icon
 * @property {string} [tone]
 * @property {(user: object) => boolean} [isAllowed] Without it, every user sees the row.
 * @property {(state: object, t: Function) => string | null} [selectSubtitle] A live subtitle, which replaces the fixed one.
 */

function selectSettingsSubtitle(state, t) {
  const count = selectAttentionCount(state);
  return count > 0 ? t('more.attentionCount', { count }) : null;
}

/** Each group is one card. @type {MenuItem[][]} */
export const MENU_GROUPS = [
  [
    {
      key: 'expenses',
      routeName: 'Expenses',
      icon: 'wallet-outline',
      tone: 'success',
      selectSubtitle: selectExpensesSubtitle,
    },
  ],
  [
    {
      key: 'team',
      routeName: 'TeamActivity',
      icon: 'people-outline',
      tone: 'info',
      isAllowed: canApprove,
    },
  ],
  [
    { key: 'admin', routeName: 'Admin', icon: 'shield-checkmark-outline', isAllowed: isAdmin },
    {
      key: 'settings',
      routeName: 'Settings',
      icon: 'settings-outline',
      selectSubtitle: selectSettingsSubtitle,
    },
  ],
];
