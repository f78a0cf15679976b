import { fireEvent, render, screen } from '@testing-library/react-native';

import { CodeInput } from './CodeInput';

const onChange = jest.fn();

function changeCell(cellIndex, text) {
  fireEvent.changeText(screen.getAllByLabelText('Code digit')[cellIndex], text);
}

function pressBackspace(cellIndex) {
  fireEvent(screen.getAllByLabelText('Code digit')[cellIndex], 'keyPress', {
    nativeEvent: { key: 'Backspace' },
  });
}

beforeEach(() => {
  render(<CodeInput onChange={onChange} />);
});

test('pasting the whole text message gives its code', () => {
  changeCell(0, '047593 is your Sariya Saathi code. It works for 5 minutes. Do not share it.');

  expect(onChange).toHaveBeenLastCalledWith('047593');
});

test('a code that is autofilled into a later cell starts at the first', () => {
  changeCell(3, '047593');

  expect(onChange).toHaveBeenLastCalledWith('047593');
});

test('a digit that is typed before the focus has moved goes to the next cell', () => {
  changeCell(0, '0');

  changeCell(0, '04');

  expect(onChange).toHaveBeenLastCalledWith('04');
});

test('retyping one digit keeps the others', () => {
  changeCell(0, '047593');

  changeCell(2, '');
  changeCell(2, '1');

  expect(onChange).toHaveBeenLastCalledWith('041593');
});

test('Backspace in an empty cell clears the previous cell', () => {
  changeCell(0, '04');

  pressBackspace(2);

  expect(onChange).toHaveBeenLastCalledWith('0');
});

test('Backspace after a skipped cell changes nothing', () => {
  changeCell(0, '0');

  pressBackspace(3);

  expect(onChange).toHaveBeenLastCalledWith('0');
});
