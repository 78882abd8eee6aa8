import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ClaimHero } from './heroes/ClaimHero';
import { PaymentsHero } from './heroes/PaymentsHero';
import { StepHero } from './heroes/StepHero';
import { TaskHero } from './heroes/TaskHero';
import { toDay } from '../../../components/calendar/days';
import { HeroCard } from '../../../components/HeroCard';
import { selectAwaitingClaims, selectPayableClaims } from '../../../entities/claims/claimSelectors';
import { selectOverdueInvoiceCount } from '../../../entities/invoices/selectOverdueInvoiceCount';
import { selectAwaitingProcesses } from '../../../entities/processes/processSelectors';
import { useNow } from '../../../entities/records/useNow';
import { toEndOfDay } from '../../../entities/tasks/dueTimes';
import { selectMyOpenTasks } from '../../../entities/tasks/taskSelectors';

/** The first of: a step, a claim to decide, a task due by today, and payments. */
export function UrgentHero() {
  const { t } = useTranslation();
  const now = useNow();
  const process = useSelector(state => selectAwaitingProcesses(state)[0]);
  const claim = useSelector(state => selectAwaitingClaims(state)[0]);
  const task = useSelector(state => selectMyOpenTasks(state)[0]);
  const overdueInvoiceCount = useSelector(state => selectOverdueInvoiceCount(state, toDay(now)));
  const claimCount = useSelector(state => selectPayableClaims(state).length);

  if (process) return <StepHero process={process} />;
  if (claim) return <ClaimHero claim={claim} />;
  if (task?.dueAt && task.dueAt <= toEndOfDay(now)) return <TaskHero task={task} />;
  if (overdueInvoiceCount + claimCount > 0) {
    return <PaymentsHero overdueInvoiceCount={overdueInvoiceCount} claimCount={claimCount} />;
  }
  return <HeroCard overline={t('home.hero.empty.overline')} title={t('home.hero.empty.title')} />;
}
