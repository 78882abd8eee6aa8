import { startSession } from '../../../server/src/modules/auth/tokens.js';
import { ROLE_HOLDERS } from '../testLogins.mjs';

const DEVICES = [
  { name: 'iPad Air', daysAgo: 12, time: '08:40' },
  { name: 'Galaxy S23', daysAgo: 1, time: '16:05' },
];

export function planDevices({ timeline }) {
  for (const by of Object.keys(ROLE_HOLDERS)) {
    for (const { name, daysAgo, time } of DEVICES) {
      const runAction = ({ database, userId, now }) =>
        startSession(database, userId, new Date(now), name);
      timeline.addAction({ daysAgo, time, by, runAction });
    }
  }
}
