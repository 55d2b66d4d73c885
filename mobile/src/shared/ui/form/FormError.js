import { useEffect } from 'react';
import { useObservable } from '../../useObservable.js';
import { Notice } from '../Notice.js';
import { useForm } from './FormContext.js';

const FORM_ERROR = Symbol('FormError');

/** Shows the problem that no field on screen can. A Form without one adds a `fallback` at its end. */
export function FormError({ fallback }) {
  const { problems, fields: mounted, register } = useForm();
  const fields = useObservable(mounted);
  useEffect(() => (fallback ? undefined : register(FORM_ERROR)), [fallback, register]);

  if (fallback && fields.has(FORM_ERROR)) return null;
  const homeless = problems.find(({ field }) => !fields.has(field));
  if (homeless) return <Notice tone="negative">{homeless.message}</Notice>;
  // A text box is brought into view by taking the focus. Any other field may be scrolled out of sight.
  const mayBeUnseen = problems.length > 0 && !problems.some(({ field }) => fields.get(field));
  return mayBeUnseen && <Notice tone="negative">Check the field marked in red.</Notice>;
}
