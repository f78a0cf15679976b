import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { flushUpdates } from '../../../jest/interactions';
import { Field } from './Field';

test('screen readers announce an error', async () => {
  render(<Field label="Quantity" error="Enter the quantity" />);
  await flushUpdates();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter the quantity');
});
