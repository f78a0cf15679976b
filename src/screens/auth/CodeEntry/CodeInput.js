import { useTranslation } from 'react-i18next';
import OtpTextInput from 'react-native-otp-textinput';

import { COLORS } from '../../../theme';
import { extractDigits } from '../../../utils/identifiers';
import { styles } from './styles';

export const CODE_LENGTH = 6;

/** Adds pasting, autofill and Devanagari digits, which the library's cells drop. */
class CodeCells extends OtpTextInput {
  constructor(props) {
    super(props);
    const { onTextChange: setCellText, onKeyPress: handleKeyPress } = this;

    // The library's Backspace handler throws on a cell that has never held text.
    this.state.otpText = Array(CODE_LENGTH).fill('');

    // A cell also receives several digits when they are typed before the focus has moved.
    this.onTextChange = (text, cellIndex) => {
      const digits = [...extractDigits(text)];
      const startIndex = digits.length >= CODE_LENGTH ? 0 : cellIndex;
      if (digits.length === 0) setCellText('', cellIndex);
      digits
        .slice(0, CODE_LENGTH - startIndex)
        .forEach((digit, offset) => setCellText(digit, startIndex + offset));
    };

    // For any other key, the library would move the focus a second time.
    this.onKeyPress = (event, cellIndex) => {
      if (event.nativeEvent.key === 'Backspace') handleKeyPress(event, cellIndex);
    };
  }
}

export function CodeInput({ isInvalid, onChange, onSubmit }) {
  const { t } = useTranslation();
  return (
    <CodeCells
      inputCount={CODE_LENGTH}
      autoFocus
      autoComplete="one-time-code"
      aria-label={t('signIn.codeDigit')}
      allowFontScaling={false}
      keyboardType="number-pad"
      maxLength={undefined}
      selectTextOnFocus
      tintColor={isInvalid ? COLORS.danger : COLORS.primary}
      offTintColor={isInvalid ? COLORS.danger : COLORS.borderStrong}
      selectionColor={COLORS.borderStrong}
      containerStyle={styles.cells}
      textInputStyle={styles.cell}
      handleTextChange={onChange}
      onSubmitEditing={onSubmit}
    />
  );
}
