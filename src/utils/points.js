import sumBy from 'lodash/sumBy';

import { convertToGrams } from './quantity';

const GRAMS_PER_TONNE = 1_000_000;

/** Repeats the server's formula in integer arithmetic, so that the estimate works offline. */
export function estimatePoints(lines, multiplier) {
  const basePoints = sumBy(lines, (line) =>
    Math.floor((convertToGrams(line.quantityKg) * line.pointsPerTonne) / GRAMS_PER_TONNE),
  );
  return Math.floor((basePoints * Math.round(multiplier * 100)) / 100);
}

export function findTierRule(tiers, tier) {
  return tiers.find((rule) => rule.tier === tier);
}

/** `nextTier` is null at the top tier. */
export function calculateTierProgress({ tier, lifetimePoints }, tiers) {
  const currentRule = findTierRule(tiers, tier);
  const nextRule = tiers[tiers.indexOf(currentRule) + 1];
  if (!nextRule) return { nextTier: null, remainingPoints: 0, fraction: 1 };

  const remainingPoints = nextRule.minLifetimePoints - lifetimePoints;
  const tierSpan = nextRule.minLifetimePoints - currentRule.minLifetimePoints;
  return { nextTier: nextRule.tier, remainingPoints, fraction: 1 - remainingPoints / tierSpan };
}
