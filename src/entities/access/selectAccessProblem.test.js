import { selectAccessProblem } from './selectAccessProblem';
import { loadCache } from '../../store/cacheSlice';
import { createStore } from '../../store/createStore';
import { replaceQueue } from '../../store/queueSlice';
import { createEmptyQueue } from '../../sync/queueRules';

const AUTHOR = { id: 'author', role: 'employee', managerId: null };
const ACCOUNTANT = { id: 'accountant', role: 'employee', managerId: null, canManageFinance: true };

function getAccountantProblem(targetType, target) {
  const store = createStore(AUTHOR.id);
  const tables = {
    user: { [AUTHOR.id]: AUTHOR, [ACCOUNTANT.id]: ACCOUNTANT },
    [targetType]: { [target.id]: target },
  };
  store.dispatch(loadCache({ tables }));
  store.dispatch(replaceQueue(createEmptyQueue('device')));
  return selectAccessProblem(store.getState(), targetType, target.id, ACCOUNTANT.id);
}

test.each([
  ['invoice', null],
  ['contract', 'unshared'],
])('gives a finance user on a registered %s the problem %s', (type, expected) => {
  const document = {
    id: 'document',
    type,
    status: 'registered',
    ownerId: AUTHOR.id,
    addresseeId: null,
    isSharedWithCompany: false,
    sharedWithUserIds: [],
  };

  expect(getAccountantProblem('document', document)).toBe(expected);
});

test.each([
  ['approved', null],
  ['paid', null],
  ['submitted', 'restricted'],
])('gives a finance user on a claim that is %s the problem %s', (status, expected) => {
  const claim = { id: 'claim', status, userId: AUTHOR.id, approverId: 'approver' };

  expect(getAccountantProblem('expense_claim', claim)).toBe(expected);
});
