import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { feelFailure, feelSuccess } from '../../platform/haptics';
import { errorMessage } from '../errorMessage.js';

// A save on the phone can finish between the two halves of a double tap.
const DOUBLE_TAP_MS = 800;

/** Formik's nested errors as a list of `{ field, message }`, with names such as "splits.0.amount". */
const listErrors = (errors, path = []) =>
  typeof errors === 'string'
    ? [{ field: path.join('.'), message: errors }]
    : Object.entries(errors ?? {}).flatMap(([key, inner]) => listErrors(inner, [...path, key]));

/** Checks and submits a Formik form once per intention, and keeps what went wrong. */
export function useSubmit(formik, onSubmit, onRefused) {
  const [attempt, setAttempt] = useState({});
  const running = useRef(false);
  const lastSaved = useRef({});
  const { values, errors, dirty, validateForm } = formik;

  async function trySubmit(intent) {
    const invalid = listErrors(await validateForm(values));
    if (invalid.length > 0) return invalid;
    try {
      await onSubmit(values, { ...formik, intent });
      return [];
    } catch (error) {
      return [{ field: error?.field, message: errorMessage(error), thrown: true }];
    }
  }

  async function submit(intent) {
    const repeated = lastSaved.current.values === values && Date.now() - lastSaved.current.at < DOUBLE_TAP_MS;
    if (running.current || repeated) return;
    running.current = true;
    formik.setSubmitting(true);
    const refusals = await trySubmit(intent);
    running.current = false;
    formik.setSubmitting(false);
    setAttempt({ values, refusals });
    if (refusals.length > 0) {
      feelFailure();
      AccessibilityInfo.announceForAccessibility(refusals[0].message);
      onRefused(refusals);
    } else {
      feelSuccess();
      lastSaved.current = { values, at: Date.now() };
    }
  }

  // Errors wait for a submit: shown on blur, they would move the form under the person's finger.
  const refused = attempt.refusals?.length > 0;
  useEffect(() => {
    if (refused) validateForm(values);
  }, [refused, validateForm, values]);

  const untouchedSince = attempt.values === values;
  const thrown = refused && untouchedSince ? attempt.refusals.filter((refusal) => refusal.thrown) : [];
  return {
    submit,
    problems: refused ? [...thrown, ...listErrors(errors)] : [],
    unsaved: dirty && (refused || !untouchedSince),
    isSaving: () => running.current,
  };
}
