import { createContext } from '../../../../server/src/records/createContext.js';
import { requireServerPackage } from '../../requireServerPackage.mjs';

const { TZDate } = requireServerPackage('@date-fns/tz');
const { format, set, subDays } = requireServerPackage('date-fns');

const DEMO_TIME_ZONE = 'Europe/Warsaw';

/**
 * Collects the dated actions of every seed file and runs them in chronological order, so that
 * register numbers, history and list order agree with the dates.
 */
export function createTimeline({ database, now, users }) {
  const localNow = new TZDate(now, DEMO_TIME_ZONE);
  const actions = [];

  /** The local time `HH:mm`, `daysAgo` days before today. */
  function getDate(daysAgo, time = '09:00') {
    const [hours, minutes] = time.split(':').map(Number);
    return set(subDays(localNow, daysAgo), { hours, minutes, seconds: 0, milliseconds: 0 });
  }

  /** The local `YYYY-MM-DD`, `daysAgo` days before today. */
  function formatDay(daysAgo) {
    return format(getDate(daysAgo), 'yyyy-MM-dd');
  }

  /**
   * Actions with the same time run in the order that they were added.
   *
   * @param {object} action
   * @param {number} action.daysAgo At least 1, so that no action lies in the future.
   * @param {string} [action.time]
   * @param {string} action.by The key of the person who acts.
   * @param {(context) => Promise<unknown>} [action.prepareInput] Asynchronous work, such as an upload.
   * @param {(context, input) => void} action.runAction Runs in a transaction.
   */
  function addAction({ daysAgo, time, by, prepareInput, runAction }) {
    if (!(daysAgo >= 1)) throw new RangeError(`daysAgo=${daysAgo} is not in the past`);
    actions.push({
      timestamp: getDate(daysAgo, time).getTime(),
      user: users[by],
      prepareInput,
      runAction,
    });
  }

  async function runActions() {
    const sortedActions = actions.toSorted((left, right) => left.timestamp - right.timestamp);
    for (const { timestamp, user, prepareInput, runAction } of sortedActions) {
      const context = createContext({ database, user, now: new Date(timestamp) });
      const input = await prepareInput?.(context);
      database.runTransaction(() => runAction(context, input));
    }
  }

  return { getDate, formatDay, addAction, runActions };
}
