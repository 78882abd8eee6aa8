import { findMentionQuery, insertMention, listMentionedUserIds, splitByMentions } from './mentions';

test.each([
  ['Ask @', ''],
  ['@Marta Zie', 'Marta Zie'],
  ['marta@example', null],
  ['@Marta Zielińska ', null],
])('reads the mention query of %j as %j', (body, query) => {
  expect(findMentionQuery(body, body.length)).toBe(query);
});

test('inserts a mention in the middle of the text', () => {
  expect(insertMention('Ask @ew about it', 7, 'Ewa Król')).toBe('Ask @Ewa Król about it');
});

test('drops a picked user whose mention was deleted from the text', () => {
  const names = { ewa: 'Ewa Król', piotr: 'Piotr Lis' };
  const values = { body: '@Piotr Lis, see this', mentionedUserIds: ['ewa', 'piotr'] };
  expect(listMentionedUserIds(values, id => names[id])).toEqual(['piotr']);
});

test('highlights only mentioned names, and keeps the rest as text', () => {
  expect(splitByMentions('<b>@Ewa (HR)</b> @Piotr', ['Ewa (HR)'])).toEqual([
    { text: '<b>', isMention: false },
    { text: '@Ewa (HR)', isMention: true },
    { text: '</b> ', isMention: false },
    { text: '@Piotr', isMention: false },
  ]);
});
