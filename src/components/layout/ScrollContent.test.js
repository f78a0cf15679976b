import { render } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { flushUpdates } from '../../../jest/interactions';
import { Field } from '../forms/Field';
import { ScrollContent } from './ScrollContent';

test('a form with two errors scrolls to the first', async () => {
  for (const y of [500, 900]) {
    View.prototype.measureLayout.mockImplementationOnce((_parent, onMeasure) => onMeasure(0, y));
  }

  render(
    <ScrollContent>
      <Field label="Size" error="Choose a size" />
      <Field label="Quantity" error="Enter the quantity" />
    </ScrollContent>,
  );
  await flushUpdates();

  expect(ScrollView.prototype.scrollTo.mock.calls).toEqual([[{ y: 320 }]]);
});
