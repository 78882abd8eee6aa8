import { getSnapshotLimit } from '@parafa/domain/limits';

import { getDayPeriod, toDay } from '../../components/calendar/days';
import { joinParts } from '../../components/joinParts';
import {
  selectAwaitingClaims,
  selectDraftClaims,
  selectPayableClaims,
} from '../../entities/claims/claimSelectors';
import { isInCalendar } from '../../entities/events/eventList';
import { selectOverdueInvoiceCount } from '../../entities/invoices/selectOverdueInvoiceCount';
import { selectMyOpenTasks } from '../../entities/tasks/taskSelectors';
import { selectRecords } from '../../sync/overlay';
import { selectAttentionCount } from '../../sync/queueSelectors';

export function selectCalendarSubtitle(state, t, now) {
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

export function selectExpensesSubtitle(state, t) {
  const draftCount = selectDraftClaims(state).length;
  const awaitingCount = selectAwaitingClaims(state).length;
  const parts = [
    draftCount > 0 && t('expenses.menu.draftCount', { count: draftCount }),
    awaitingCount > 0 && t('expenses.menu.awaitingCount', { count: awaitingCount }),
  ];
  return joinParts(parts) || null;
}

/** Null when the cache may hold only part of the catalogue, so that its count would be wrong. */
export function selectProductsSubtitle(state, t) {
  const products = selectRecords(state, 'product');
  if (!state.cache.isComplete || products.length >= getSnapshotLimit('product')) return null;
  const count = products.filter(product => product.active).length;
  return count > 0 ? t('products.count', { count }) : null;
}

export function selectFinanceSubtitle(state, t, now) {
  const invoiceCount = selectOverdueInvoiceCount(state, toDay(now));
  const claimCount = selectPayableClaims(state).length;
  const parts = [
    invoiceCount > 0 && t('more.overdueInvoiceCount', { count: invoiceCount }),
    claimCount > 0 && t('more.payableClaimCount', { count: claimCount }),
  ];
  return joinParts(parts) || null;
}

export function selectSettingsSubtitle(state, t) {
  const count = selectAttentionCount(state);
  return count > 0 ? t('more.attentionCount', { count }) : null;
}
