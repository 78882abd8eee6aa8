import { ACCOUNTANT, TEAM } from '../testLogins.mjs';

function buildPerson(displayName, mailbox, role, manager) {
  return { displayName, email: `${mailbox}@example.com`, role, manager };
}

/** Has an account, but has not set a password. */
export const INVITED_PERSON = buildPerson('Julia Wrona', 'julia.wrona', 'employee');

export const PEOPLE = {
  ...TEAM,
  director: buildPerson('Tomasz Nowak', 'tomasz.nowak', 'approver'),
  accountant: ACCOUNTANT,
  receptionist: buildPerson('Zofia Łukasik', 'zofia.lukasik', 'employee', 'approver'),
  seller: buildPerson('Anna Wójcik', 'anna.wojcik', 'employee', 'approver'),
  designer: buildPerson('Michał Dąbrowski', 'michal.dabrowski', 'employee', 'approver'),
  foreman: buildPerson('Krzysztof Zych', 'krzysztof.zych', 'employee', 'director'),
  buyer: buildPerson('Beata Sowa', 'beata.sowa', 'approver'),
  leaver: buildPerson('Robert Kruk', 'robert.kruk', 'employee', 'director'),
};
