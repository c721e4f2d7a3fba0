import { type ReactNode, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { Field, useFieldStyles } from './field';
import { TextInput, type TextInputProps } from './text-input';

interface TextFieldProps<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** A labeled input bound to a react-hook-form field, with its validation error. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  style,
  ...props
}: TextFieldProps<Values>): ReactNode {
  const styles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field label={props.label} errorMessage={fieldState.error?.message}>
      <TextInput
        ref={ref}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
        style={[
          styles.control,
          props.multiline && styles.multilineControl,
          isFocused && styles.focusedControl,
          fieldState.invalid && styles.invalidControl,
          style,
        ]}
        {...props}
      />
    </Field>
  );
}
