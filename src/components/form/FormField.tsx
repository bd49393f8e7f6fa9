import {useField, useFormikContext} from 'formik';
import {useEffect, useEffectEvent, useImperativeHandle, useRef} from 'react';
import type {TextInput} from 'react-native';
import {TextField, type TextFieldProps} from './TextField';

/** A text field bound to the surrounding form. */
export function FormField({
  name,
  ref,
  ...rest
}: TextFieldProps & {name: string}) {
  const [{value}, {error, touched}, {setValue, setTouched}] =
    useField<string>(name);
  const {errors, isSubmitting, submitCount} = useFormikContext();
  const input = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(
    ref,
    () => input.current,
    [],
  );

  // After a failed submit the first wrong field takes the focus, since it may be off screen.
  const focusIfFirstFault = useEffectEvent(() => {
    if (Object.keys(errors)[0] === name) {
      input.current?.focus();
    }
  });
  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) {
      focusIfFirstFault();
    }
  }, [submitCount, isSubmitting]);

  return (
    <TextField
      ref={input}
      value={value}
      error={touched ? error : undefined}
      onChangeText={text => setValue(text)}
      // A field that is left empty shows no error until the form is sent.
      onBlur={() => value !== '' && setTouched(true, false)}
      {...rest}
    />
  );
}
