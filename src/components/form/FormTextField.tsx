import { useField } from 'formik';
import { useRef, type ReactElement } from 'react';

import { useInvalidSubmitHandler } from '../../hooks/useInvalidSubmitHandler';
import type { NumberUnit } from '../../lib/inputParsing';
import { TextField, type TextFieldHandle, type TextFieldProps } from '../ui/TextField';

const UNIT_PROPS: Record<NumberUnit, Partial<TextFieldProps>> = {
  dollars: { keyboardType: 'decimal-pad', prefix: '$', placeholder: '0.00' },
  percent: { keyboardType: 'decimal-pad', suffix: '%', placeholder: '0' },
  multiplier: { keyboardType: 'decimal-pad', suffix: '× pay' },
  minutes: { keyboardType: 'number-pad', suffix: 'min' },
  // A decimal pad has no colon. Android falls back to its full keyboard for this type.
  hours: { keyboardType: 'numbers-and-punctuation', suffix: 'hours', autoCorrect: false },
};

interface FormTextFieldProps extends Omit<
  TextFieldProps,
  'value' | 'error' | 'onChangeText' | 'ref'
> {
  name: string;
  unit?: NumberUnit;
  /** By default, an error appears once the field has lost focus or the form was submitted. */
  showsErrorImmediately?: boolean;
}

/** A `TextField` bound to the enclosing Formik form. A failed submit focuses the first invalid one. */
export function FormTextField({
  name,
  unit,
  showsErrorImmediately,
  ...textFieldProps
}: FormTextFieldProps): ReactElement {
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField<string>(name);

  const textFieldRef = useRef<TextFieldHandle>(null);
  useInvalidSubmitHandler(name, () => textFieldRef.current?.focus());

  return (
    <TextField
      ref={textFieldRef}
      value={value}
      error={touched || showsErrorImmediately ? error : undefined}
      selectTextOnFocus={unit !== undefined}
      onChangeText={(text) => void setValue(text)}
      onBlur={() => void setTouched(true)}
      {...(unit && UNIT_PROPS[unit])}
      {...textFieldProps}
    />
  );
}
