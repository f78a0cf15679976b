import { useField } from 'formik';

import { TextField } from './TextField';

/** A TextField bound to the Formik field `name`. */
export function FormTextField({ name, ...textFieldProps }) {
  const [{ value }, { error }, { setValue }] = useField(name);
  return (
    <TextField
      value={value}
      error={error}
      onChangeText={(text) => setValue(text)}
      {...textFieldProps}
    />
  );
}
