import { render, screen } from '@testing-library/react-native';

import { SegmentedControl } from './SegmentedControl';

const OPTIONS = [{ value: 'kg', label: 'kg' }];

test('segments share the spare width', () => {
  render(<SegmentedControl options={OPTIONS} />);

  expect(screen.getByRole('radio')).toHaveStyle({ flexGrow: 1 });
});

test('inline segments leave the spare width to the rest of the row', () => {
  render(<SegmentedControl options={OPTIONS} isInline />);

  expect(screen.getByRole('radio')).not.toHaveStyle({ flexGrow: 1 });
});
