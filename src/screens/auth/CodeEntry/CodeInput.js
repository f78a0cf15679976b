import { useTranslation } from 'react-i18next';
import OtpTextInput from 'react-native-otp-textinput';

import { styles } from './styles';
import { COLORS } from '../../../theme';
import { extractDigits } from '../../../utils/identifiers';

export const CODE_LENGTH = 6;

/** Adds pasting, autofill and Devanagari digits, which the library's cells drop. */
class CodeCells extends OtpTextInput {
  constructor(props) {
    super(props);
    const setCellText = this.onTextChange;
    this.onTextChange = (text, cellIndex) => {
      const digits = extractDigits(text);
      if (digits.length >= CODE_LENGTH) this.setValue(digits.slice(0, CODE_LENGTH), true);
      else setCellText(digits.slice(-1), cellIndex);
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
