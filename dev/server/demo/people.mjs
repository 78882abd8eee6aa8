import { ACCOUNTANT, TEAM } from '../testLogins.mjs';

function describePerson(displayName, mailbox, role, manager) {
  return { displayName, email: `${mailbox}@example.com`, role, manager };
}

export const PEOPLE = {
  ...TEAM,
  director: describePerson('Tomasz Nowak', 'tomasz.nowak', 'approver'),
  accountant: ACCOUNTANT,
  receptionist: describePerson('Zofia Łukasik', 'zofia.lukasik', 'employee', 'approver'),
  seller: describePerson('Anna Wójcik', 'anna.wojcik', 'employee', 'approver'),
  designer: describePerson('Michał Dąbrowski', 'michal.dabrowski', 'employee', 'approver'),
  foreman: describePerson('Krzysztof Zych', 'krzysztof.zych', 'employee', 'director'),
};
