import { createTemplate } from '../../../server/src/modules/templates/service.js';

const TEMPLATE_DAYS_AGO = 139;

/** A step: name, kind, assignee (a person's key, or `manager` of the starter), due days, instructions, minimum amount. */
// prettier-ignore
const TEMPLATES = {
  materials: {
    name: 'Materials invoice', category: 'purchasing', targetTypes: ['document'], documentTypes: ['invoice'],
    steps: [
      ['Check the delivery', 'task', 'employee', 2, 'Compare the quantity and quality with the order.'],
      ['Approve the cost', 'approval', 'manager', 2, 'Check the prices against the contract and the budget.'],
      ['Board approval', 'approval', 'director', 3, 'Confirm a purchase of this size.', '15000.00'],
      ['Schedule payment', 'task', 'admin', 3, 'Add the transfer to the next payment run.'],
    ],
  },
  twoApprovals: {
    name: 'Two-step approval', category: 'controlling', targetTypes: ['document'],
    steps: [
      ['Manager’s approval', 'approval', 'manager', 2, 'Check that the document is correct and within the budget.'],
      ['Final approval', 'approval', 'admin', 3, 'Confirm it on behalf of the company.'],
    ],
  },
  warranty: {
    name: 'Warranty repair', category: 'customer_service', targetTypes: ['document'], documentTypes: ['incoming'],
    steps: [
      ['Inspect the furniture', 'task', 'employee', 3, 'Visit the customer and photograph the damage.'],
      ['Approve the repair', 'approval', 'manager', 2, 'Decide whether the warranty covers it.'],
    ],
  },
  travel: {
    name: 'Business trip settlement', category: 'controlling', targetTypes: ['expense_claim'],
    steps: [
      ['Check the receipts', 'task', 'accountant', 2, 'Compare each line with its receipt.'],
      ['Approve the trip', 'approval', 'manager', 2, 'Confirm that the trip was agreed and within the budget.'],
    ],
  },
  equipment: {
    name: 'Equipment request', category: 'custom', targetTypes: ['none'],
    steps: [
      ['Approve the request', 'approval', 'manager', 5, 'Check that the equipment is needed and affordable.'],
      ['Place the order', 'task', 'admin', 3, 'Order it and tell the requester the delivery date.'],
    ],
  },
};

export function planTemplates({ timeline, users, getId }) {
  function toStep([name, kind, assignee, dueDays, instructions, minAmount]) {
    const assignment =
      assignee === 'manager'
        ? { assigneeRole: 'approver' }
        : { assigneeUserId: users[assignee].id };
    return { name, kind, dueDays, instructions, minAmount, ...assignment };
  }

  for (const [key, template] of Object.entries(TEMPLATES)) {
    const input = { ...template, id: getId('template', key), steps: template.steps.map(toStep) };
    timeline.addAction({
      daysAgo: TEMPLATE_DAYS_AGO,
      by: 'admin',
      runAction: context => createTemplate(context, input),
    });
  }
}
