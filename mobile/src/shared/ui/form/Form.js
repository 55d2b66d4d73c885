import { NavigationRouteContext } from '@react-navigation/native';
import { FormikProvider, useFormik } from 'formik';
import { useCallback, useContext, useRef, useState } from 'react';
import { observable } from '../../observable.js';
import { FormContext } from './FormContext.js';
import { FormError } from './FormError.js';
import { LeaveGuard } from './LeaveGuard.js';
import { useFollowSaved } from './useFollowSaved.js';
import { useSubmit } from './useSubmit.js';

function useFormState(initialValues, validationSchema) {
  const formik = useFormik({ initialValues, validationSchema, validateOnChange: false });
  const { setFormikState } = formik;
  // Formik's own would start from the last render's values, and undo a change made in the same event.
  const setValues = useCallback(
    (update) => setFormikState((state) => ({ ...state, values: update(state.values) })),
    [setFormikState],
  );
  return { ...formik, setValues };
}

/**
 * The fields now on screen, each with the ref of its text box if it has one. Not React state, since
 * the whole form would then render twice on opening.
 */
function trackMountedFields() {
  const fields = observable(new Map());
  function register(name, inputRef) {
    fields.set(new Map(fields.get()).set(name, inputRef));
    return () => fields.set(new Map([...fields.get()].filter(([other]) => other !== name)));
  }
  return { fields, register };
}

/**
 * `onSubmit(values, form)` runs once the Yup `schema` passes. What it throws is shown beside the
 * field named by `error.field`, or else in the FormError notice. A form that edits a record gets it as
 * `saved`, with the `valuesOf` that makes its values.
 */
export function Form({ initialValues, saved, valuesOf, schema, onSubmit, confirmLeave = true, children }) {
  const formik = useFormState(initialValues, schema);
  useFollowSaved(formik, saved, valuesOf);
  const [{ fields, register }] = useState(trackMountedFields);
  const inNavigator = Boolean(useContext(NavigationRouteContext));
  const leavingAllowed = useRef(false);

  function focusFirst(refusals) {
    const [, inputRef] =
      [...fields.get()].find(([name, ref]) => ref && refusals.some(({ field }) => field === name)) ?? [];
    inputRef?.current?.focus();
  }

  const { submit, problems, unsaved, isSaving } = useSubmit(formik, onSubmit, focusFirst);
  const allowLeaving = () => {
    leavingAllowed.current = true;
  };
  const form = { ...formik, submit, submitForm: submit, allowLeaving, problems, fields, register };

  return (
    <FormikProvider value={form}>
      <FormContext value={form}>
        {confirmLeave && inNavigator && (
          <LeaveGuard active={unsaved} mayLeave={() => isSaving() || leavingAllowed.current} />
        )}
        <FormSlot content={children} />
        <FormError fallback />
      </FormContext>
    </FormikProvider>
  );
}

/** Renders a node, or calls a function with the form. */
export function FormSlot({ content }) {
  const form = useContext(FormContext);
  return typeof content === 'function' ? content(form) : content;
}
