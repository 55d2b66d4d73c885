import { useEffect, useRef } from 'react';

// The rows of a list get new ids each time that values are made.
const spelling = (value) => JSON.stringify(value, (key, inner) => (key === 'id' ? undefined : inner));

const isSame = (a, b) => spelling(a) === spelling(b);

/** When `saved` changes under an open form, the fields that the person left alone follow it. Save would undo them. */
export function useFollowSaved({ initialValues, values, resetForm, setValues }, saved, valuesOf) {
  const shown = useRef(saved);
  useEffect(() => {
    const former = shown.current;
    shown.current = saved;
    if (!former || !saved || former === saved) return;

    const before = valuesOf(former);
    const changed = Object.entries(valuesOf(saved)).filter(([name, value]) => !isSame(value, before[name]));
    const leftAlone = changed.filter(([name]) => isSame(values[name], before[name]));
    if (leftAlone.length === 0) return;
    // What was followed is not unsaved typing, so it joins what the form started from.
    resetForm({ values: { ...initialValues, ...Object.fromEntries(leftAlone) } });
    setValues(() => ({ ...values, ...Object.fromEntries(leftAlone) }));
  });
}
