import { canApprove, hasFinanceAccess, isAdmin } from '@parafa/domain/users';

import {
  selectCalendarSubtitle,
  selectExpensesSubtitle,
  selectFinanceSubtitle,
  selectProductsSubtitle,
  selectSettingsSubtitle,
} from './menuSubtitles';

/**
 * A row of the menu. Its texts are `more.menu.<key>.title` and `more.menu.<key>.subtitle`.
 *
 * @typedef {object} MenuItem
 * @property {string} key
 * @property {string} routeName
 * @property {string} icon
 * @property {string} [tone]
 * @property {(user: object) => boolean} [isAllowed] Without it, every user sees the row.
 * @property {(state: object, t: Function, now: string) => string | null} [selectSubtitle] A live subtitle, which replaces the fixed one.
 */

/** Each group is one card. @type {MenuItem[][]} */
export const MENU_GROUPS = [
  [
    {
      key: 'calendar',
      routeName: 'Calendar',
      icon: 'calendar-outline',
      tone: 'info',
      selectSubtitle: selectCalendarSubtitle,
    },
    { key: 'resources', routeName: 'Resources', icon: 'key-outline', tone: 'warning' },
    {
      key: 'expenses',
      routeName: 'Expenses',
      icon: 'wallet-outline',
      tone: 'success',
      selectSubtitle: selectExpensesSubtitle,
    },
    {
      key: 'products',
      routeName: 'Products',
      icon: 'cube-outline',
      tone: 'accent',
      selectSubtitle: selectProductsSubtitle,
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
    {
      key: 'reports',
      routeName: 'Reports',
      icon: 'bar-chart-outline',
      tone: 'accent',
      isAllowed: canApprove,
    },
    {
      key: 'finance',
      routeName: 'Finance',
      icon: 'calculator-outline',
      tone: 'success',
      isAllowed: hasFinanceAccess,
      selectSubtitle: selectFinanceSubtitle,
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
