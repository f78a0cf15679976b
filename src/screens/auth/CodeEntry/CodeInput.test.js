import { fireEvent, render, screen } from '@testing-library/react-native';

import { CodeInput } from './CodeInput';

test('pasting the whole text message gives its code', () => {
  const onChange = jest.fn();
  render(<CodeInput onChange={onChange} />);

  fireEvent.changeText(
    screen.getAllByLabelText('Code digit')[0],
    '047593 is your Sariya Saathi code. It works for 5 minutes. Do not share it.',
  );

  expect(onChange).toHaveBeenLastCalledWith('047593');
});
