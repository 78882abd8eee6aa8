import { toSafeFileName } from './toSafeFileName';

test.each([
  ['Zażółć gęślą.pdf', 'Zażółć gęślą.pdf'],
  ['VAT 23% #1?.pdf', 'VAT 23_ _1_.pdf'],
  ['skan[1].pdf', 'skan_1_.pdf'],
  ['..', '_'],
])('converts %s to %s', (name, expected) => {
  expect(toSafeFileName(name)).toBe(expected);
});

test('shortens a long name and keeps its extension', () => {
  expect(toSafeFileName(`${'ż'.repeat(196)}.pdf`)).toBe(`${'ż'.repeat(80)}.pdf`);
});

test('does not split an emoji when it shortens a name', () => {
  expect(toSafeFileName(`${'a'.repeat(79)}📎.pdf`)).toBe(`${'a'.repeat(79)}.pdf`);
});
