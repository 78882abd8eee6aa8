import { canApprove, hasFinanceAccess, isAdmin } from '@parafa/domain/users';

import { selectExpensesSubtitle } from './selectExpensesSubtitle';
import { selectProductsSubtitle } from './selectProductsSubtitle';
import { getDayPeriod, toDay } from '../../components/calendar/days';
import { joinParts } from '../../components/joinParts';
import { isInCalendar } from '../../entities/events/eventList';
import { selectMyOpenTasks } from '../../entities/tasks/taskSelectors';
import { selectRecords } from '../../sync/overlay';
import { selectAttentionCount } from '../../sync/queueSelectors';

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

function selectCalendarSubtitle(state, t, now) {
  const today = getDayPeriod(toDay(now));
  const events = selectRecords(state, 'event').filter(event =>
    isInCalendar(event, state.userId, today),
  );
  const tasks = selectMyOpenTasks(state);
  const parts = [
    events.length > 0 && t('calendar.todayCount', { count: events.length }),
    tasks.length > 0 && t('calendar.openTaskCount', { count: tasks.length }),
  ];
  return joinParts(parts) || null;
}

function selectSettingsSubtitle(state, t) {
  const count = selectAttentionCount(state);
  return count > 0 ? t('more.attentionCount', { count }) : null;
}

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
