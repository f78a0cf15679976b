import { PROGRAM_RULES } from '../../jest/factories';
import cases from '../../test-cases/program-rules.json';
import { calculateTierProgress, estimatePoints } from './points';

test.each(cases.points)(
  '$name earns $expectedPoints points',
  ({ lines, multiplier, expectedPoints }) => {
    expect(estimatePoints(lines, multiplier)).toBe(expectedPoints);
  },
);

test.each([
  ['bronze', 0, { nextTier: 'silver', remainingPoints: 5000, fraction: 0 }],
  ['bronze', 4990, { nextTier: 'silver', remainingPoints: 10, fraction: 0.998 }],
  ['silver', 12_500, { nextTier: 'gold', remainingPoints: 7500, fraction: 0.5 }],
  ['platinum', 80_000, { nextTier: null, remainingPoints: 0, fraction: 1 }],
])('%s with %d lifetime points has the progress %j', (tier, lifetimePoints, expected) => {
  expect(calculateTierProgress({ tier, lifetimePoints }, PROGRAM_RULES.tiers)).toEqual(expected);
});
