import { calculateBearing, formatDistance } from './distance';

test.each([
  [120.4, '120\u00A0m'],
  [299.9, '300\u00A0m'],
  [300, '300\u00A0m'],
  [999.6, '1\u00A0km'],
  [75_325.95, '75.3\u00A0km'],
])('%d m reads "%s"', (distanceM, expected) => {
  expect(formatDistance(distanceM, 300)).toBe(expected);
});

test('300.2 m does not read "300 m"', () => {
  expect(formatDistance(300.2, 300)).toBe('301\u00A0m');
});

test('a point to the east has a bearing of a quarter turn', () => {
  expect(calculateBearing({ lat: 26, lng: 80 }, { lat: 26, lng: 80.001 })).toBeCloseTo(1.571);
});
