import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { pressButton } from '../../../jest/interactions';
import { Button } from './Button';

test('a bold Hindi label has a line height of 1.5', () => {
  render(<Button label="पुष्टि करें" />);

  expect(screen.getByText('पुष्टि करें')).toHaveStyle({
    fontFamily: 'Poppins_600SemiBold',
    fontSize: 16,
    lineHeight: 24,
  });
});

test('a button has no fixed height that could clip an enlarged label', () => {
  render(<Button label="पुष्टि करें" />);

  const { height, minHeight } = StyleSheet.flatten(screen.getByRole('button').props.style);

  expect({ height, minHeight }).toEqual({ height: undefined, minHeight: 52 });
});

test('a loading button ignores a tap', async () => {
  const onPress = jest.fn();
  render(<Button label="Confirm" isLoading onPress={onPress} />);

  await pressButton('Confirm');

  expect(onPress).not.toHaveBeenCalled();
});
