import { randomUUID } from 'node:crypto';

import { ACTIVITY_ROWS, CONTACT_ROWS, OPPORTUNITY_ROWS } from './crmRows.mjs';
import { createActivity } from '../../../server/src/modules/activities/service.js';
import { createContact } from '../../../server/src/modules/contacts/service.js';
import {
  createOpportunity,
  updateOpportunity,
} from '../../../server/src/modules/opportunities/service.js';

const CONTACT_DAYS_AGO = 115;

function planContacts({ timeline, getId }) {
  for (const [key, [company, name, role, phone, mailbox]] of Object.entries(CONTACT_ROWS)) {
    const input = {
      id: getId('contact', key),
      companyId: getId('company', company),
      name,
      role,
      phone,
      email: `${mailbox}@example.com`,
    };
    timeline.addAction({
      daysAgo: CONTACT_DAYS_AGO,
      by: 'seller',
      runAction: context => createContact(context, input),
    });
  }
}

function planOpportunities({ timeline, getId }) {
  for (const [key, row] of Object.entries(OPPORTUNITY_ROWS)) {
    const [company, title, value, currency, by, daysUntilClose, daysAgoByStage] = row;
    const id = getId('opportunity', key);
    const expectedClose = daysUntilClose === null ? null : timeline.formatDay(-daysUntilClose);
    const input = {
      id,
      companyId: getId('company', company),
      title,
      value,
      currency,
      expectedClose,
    };

    for (const [stage, daysAgo] of Object.entries(daysAgoByStage)) {
      const runAction = context =>
        stage === 'lead'
          ? createOpportunity(context, input)
          : updateOpportunity(context, id, { stage });
      timeline.addAction({ daysAgo, time: '14:00', by, runAction });
    }
  }
}

function planActivities({ timeline, getId }) {
  for (const [contact, type, daysAgo, time, by, body] of ACTIVITY_ROWS) {
    const [company] = CONTACT_ROWS[contact];
    const input = {
      id: randomUUID(),
      companyId: getId('company', company),
      contactId: getId('contact', contact),
      type,
      body,
    };
    timeline.addAction({ daysAgo, time, by, runAction: context => createActivity(context, input) });
  }
}

export function planCrm(demo) {
  planContacts(demo);
  planOpportunities(demo);
  planActivities(demo);
}
