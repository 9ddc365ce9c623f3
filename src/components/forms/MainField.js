import { useContext, useEffect } from 'react';
import { useFormContext } from 'react-hook-form';
import { Field, PageActions } from './FormPage';

/**
 * The Field for the one name that a form needs. It takes the focus if it starts empty, and the
 * keyboard's key saves the form.
 */
export function MainField({ name, ...props }) {
  const { submit } = useContext(PageActions);
  const { getValues, setFocus, formState } = useFormContext();
  const startsEmpty = !formState.defaultValues[name];
  useEffect(() => {
    // A browser refuses `autoFocus` while the sheet that opened this form still covers the app.
    if (startsEmpty) setFocus(name);
  }, [startsEmpty, setFocus, name]);
  return (
    <Field
      name={name}
      autoFocus={startsEmpty}
      enterKeyHint="done"
      enablesReturnKeyAutomatically
      // A phone reads the first of these and a browser the second.
      submitBehavior="submit"
      blurOnSubmit={false}
      // A double press of the key in one form ends in the next one's empty name, and does nothing.
      onSubmitEditing={() => getValues(name) && submit()}
      {...props}
    />
  );
}
