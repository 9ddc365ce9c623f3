import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { dequal } from 'dequal/lite';
import { createContext, useRef, useState } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { newRecordId } from '../../redux';
import { strings } from '../../strings';
import { ActionButton } from '../buttons';
import { ConfirmDialog } from '../overlays/ConfirmDialog';
import { ScrollPage } from '../Page';
import { useWhenFocused } from '../useWhenFocused';
import { FieldNote } from './FieldNote';

/** What a FormPage lets the fields in it do: `{ submit, scrollTo }`. */
export const PageActions = createContext(null);

/**
 * Connects a field component, given as `as`, to the value `name` of the FormPage around it.
 * `onChange` gets the new value and the one before it. `rechecks` names the fields whose errors may
 * depend on this one.
 */
export function Field({ as: Component, name, onChange, rechecks, ...props }) {
  const { field, fieldState } = useController({ name, rules: { deps: rechecks } });
  const change = (value) => {
    field.onChange(value);
    onChange?.(value, field.value);
  };
  return (
    <Component
      {...props}
      inputRef={field.ref}
      value={field.value}
      onChange={change}
      error={fieldState.error?.message}
    />
  );
}

/**
 * A screen that creates or edits a record. `onSave(values, edited)` gets every value, with an `id`
 * for a new record, and those that the user changed, since the others may be stale by now. It
 * resolves to the record's id, or to null if it was not stored, and then the form stays as typed.
 * `onSaved(id)` leaves the screen. A `notice` stays in view above the button.
 */
export function FormPage({
  title,
  schema,
  defaultValues,
  saveLabel,
  onSave,
  onSaved,
  notice,
  children,
}) {
  const navigation = useNavigation();
  const whenFocused = useWhenFocused();
  const dispatch = useDispatch();
  // A save that was given up on may still land, so every try is for the same record.
  const [newId] = useState(() => dispatch(newRecordId()));
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { isDirty, isSubmitting, submitCount, errors } = form.formState;
  const scrollRef = useRef(null);
  const scrollTo = (y) => scrollRef.current?.scrollTo({ y });
  // This stays set after a save, so that a second tap during the transition cannot save again.
  const isSaving = useRef(false);
  const [blockedExit, setBlockedExit] = useState(null);

  usePreventRemove(isDirty, ({ data }) =>
    isSaving.current ? navigation.dispatch(data.action) : setBlockedExit(data.action),
  );

  const save = async (values) => {
    if (isSaving.current) return;
    isSaving.current = true;
    Keyboard.dismiss();
    const isEdited = (name) => !dequal(form.getValues(name), form.formState.defaultValues[name]);
    const edited = Object.keys(form.getValues()).filter(isEdited);
    const edits = Object.fromEntries(edited.map((name) => [name, values[name]]));
    const id = await onSave({ id: newId, ...values }, edits);
    if (id) whenFocused(() => (onSaved ? onSaved(id) : navigation.goBack()));
    else isSaving.current = false;
  };
  // The keyboard may hide an error. If that is in a typed field, the form then gives it the focus.
  const submit = () => form.handleSubmit(save, Keyboard.dismiss)();

  const footer = (
    <>
      {notice}
      {/* The key makes a screen reader say this again each time that a save is refused. */}
      <FieldNote
        key={submitCount}
        error={Object.keys(errors).length > 0 && strings.forms.fixFields}
      />
      <ActionButton mode="contained" label={saveLabel} loading={isSubmitting} onPress={submit} />
    </>
  );
  return (
    <FormProvider {...form}>
      <ScrollPage title={title} footer={footer} scrollRef={scrollRef}>
        <PageActions value={{ submit, scrollTo }}>{children}</PageActions>
      </ScrollPage>
      {blockedExit && (
        <ConfirmDialog
          danger
          title={strings.forms.discardTitle}
          body={strings.forms.discardBody}
          confirmLabel={strings.forms.discard}
          cancelLabel={strings.forms.keepEditing}
          onConfirm={() => navigation.dispatch(blockedExit)}
          onClose={() => setBlockedExit(null)}
        />
      )}
    </FormProvider>
  );
}
