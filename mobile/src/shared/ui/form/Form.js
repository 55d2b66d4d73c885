import { NavigationRouteContext } from '@react-navigation/native';
import { FormikProvider, useFormik } from 'formik';
import { useCallback, useContext, useRef, useState } from 'react';
import { FormContext } from './FormContext.js';
import { FORM_ERROR, FormError } from './FormError.js';
import { LeaveGuard } from './LeaveGuard.js';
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

/** The fields now on screen, each with the ref of its text box if it has one. */
function useMountedFields() {
  const [fields, setFields] = useState(new Map());
  const register = useCallback((name, inputRef) => {
    setFields((current) => new Map(current).set(name, inputRef));
    return () => setFields((current) => new Map([...current].filter(([other]) => other !== name)));
  }, []);
  return [fields, register];
}

/**
 * `onSubmit(values, form)` runs once the Yup `schema` passes. What it throws is shown beside the
 * field named by `error.field`, or else in the FormError notice.
 */
export function Form({ initialValues, schema, onSubmit, confirmLeave = true, children }) {
  const formik = useFormState(initialValues, schema);
  const [fields, register] = useMountedFields();
  const inNavigator = Boolean(useContext(NavigationRouteContext));
  const leavingAllowed = useRef(false);

  function focusFirst(refusals) {
    const first = [...fields.keys()].find((name) => refusals.some(({ field }) => field === name));
    fields.get(first)?.current?.focus();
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
        {!fields.has(FORM_ERROR) && <FormError fallback />}
      </FormContext>
    </FormikProvider>
  );
}

/** Renders a node, or calls a function with the form. */
export function FormSlot({ content }) {
  const form = useContext(FormContext);
  return typeof content === 'function' ? content(form) : content;
}
