import { getInitials } from './text';

test.each([
  ['Ramesh Kumar Yadav', 'RK'],
  ['ramesh', 'R'],
  ['श्री राम स्टील', 'श्री'],
  ['संजय वर्मा', 'सं'],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
