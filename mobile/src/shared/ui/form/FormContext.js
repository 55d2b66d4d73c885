import { getIn } from 'formik';
import { createContext, useContext, useEffect } from 'react';
import { enterSubmits } from '../../platform/keys';

export const FormContext = createContext(null);

/** Formik's state and helpers, with `submit(intent)` and `allowLeaving()`. */
export const useForm = () => useContext(FormContext);

/** An input's props for Enter to submit the form: on a real keyboard, or `always`. The focus stays, in case of a refusal. */
export function useEnterToSubmit(always) {
  const { submit } = useForm();
  if (!always && !enterSubmits) return null;
  return { enterKeyHint: 'go', blurOnSubmit: !enterSubmits, onSubmitEditing: () => submit() };
}

/** Binds an input to the form. `inputRef` lets a refused submit bring the input into view. */
export function useFormField(name, inputRef, onChange) {
  const form = useForm();
  const { values, setFieldValue, problems, register } = form;
  useEffect(() => register(name, inputRef), [register, name, inputRef]);
  return {
    value: getIn(values, name),
    setValue: (value) => {
      setFieldValue(name, value);
      onChange?.(value, form);
    },
    error: problems.find(({ field }) => field === name)?.message,
  };
}
