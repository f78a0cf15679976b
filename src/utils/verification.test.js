import cases from '../../test-cases/program-rules.json';
import { findLocationFlagReason, listExceededLimits, verifyLocation } from './verification';

const LIMITS = { maxDistanceM: 300, maxAccuracyM: 100 };

describe.each(cases.verification)(
  '$name',
  ({ sitePin, capturedPin, accuracyM, isMockLocation, expectedDistanceM, expectedFlagReasons }) => {
    const fix = capturedPin && { pin: capturedPin, accuracyM, isMockLocation };

    test('has the flag reasons that the server gives', () => {
      expect(verifyLocation(sitePin, fix, LIMITS).flagReasons).toEqual(expectedFlagReasons);
    });

    test('has the distance that the server gives', () => {
      expect(verifyLocation(sitePin, fix, LIMITS).distanceM).toEqual(
        expectedDistanceM === null ? null : expect.closeTo(expectedDistanceM, 1),
      );
    });
  },
);

test.each(cases.verificationLimits)('$name gives $expectedFlagReasons', (testCase) => {
  expect(listExceededLimits(testCase, LIMITS)).toEqual(testCase.expectedFlagReasons);
});

test('distance outranks accuracy as the reason for a flag', () => {
  expect(findLocationFlagReason(['low_accuracy', 'distance_exceeded'])).toBe('distance_exceeded');
});

test('a dispute is not a location flag', () => {
  expect(findLocationFlagReason(['disputed'])).toBeUndefined();
});
