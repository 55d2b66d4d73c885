// What is typed is kept, encrypted, so that it outlasts a phone call, the camera or a flat battery.
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useStore, useStoreQuery } from '../../shared/store/hooks.js';
import { useForm } from '../../shared/ui/index.js';

const PAUSE_MS = 300;

const photoKey = (key) => `${key}/photo`;

/** An edit's draft is for one version of the entry: it must not undo what has come since. */
export const draftKeyOf = (entry) => (entry ? `draft/${entry.id}/${entry.updatedAt}` : 'draft/new');

async function loadDraft({ vault, get }, key) {
  const values = await vault.get(key);
  // The app may have been stopped between saving a new entry and clearing its draft.
  if (!values || (key === draftKeyOf(null) && (await get(values.id)))) return null;
  return { ...values, photo: (await vault.get(photoKey(key)))?.photo };
}

export const useDraft = (key) => useStoreQuery([key], [], (store) => loadDraft(store, key), { gcTime: 0 });

export const forgetDraft = ({ vault }, key) => Promise.all([vault.remove(key), vault.remove(photoKey(key))]);

// A draft that cannot be kept is no reason to stop someone typing. Save reports a full phone.
const keep = (vault, key, value) => vault.set(key, value).catch(() => {});

/** Keeps the form's values under `draftKey` until the person saves or leaves. `isFilled` keeps them before any change. */
export function DraftKeeper({ draftKey, isResumed, isFilled }) {
  const store = useStore();
  const navigation = useNavigation();
  const { values, dirty, setValues } = useForm();
  const isLeaving = useRef(false);

  // A resumed draft is unsaved typing too, so it counts as a change and leaving asks first.
  useEffect(() => {
    if (isResumed) setValues((current) => ({ ...current, resumedAt: Date.now() }));
  }, [isResumed, setValues]);

  useEffect(() => {
    isLeaving.current = false;
    if (!dirty && !isFilled) return undefined;
    const timer = setTimeout(() => keep(store.vault, draftKey, { ...values, photo: undefined }), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [store, draftKey, values, dirty, isFilled]);

  useEffect(() => {
    if (values.photo) keep(store.vault, photoKey(draftKey), { photo: values.photo });
    else store.vault.remove(photoKey(draftKey)).catch(() => {});
  }, [store, draftKey, values.photo]);

  useEffect(() => {
    const stop = navigation.addListener('beforeRemove', () => (isLeaving.current = true));
    return () => {
      stop();
      if (isLeaving.current) forgetDraft(store, draftKey);
    };
  }, [store, navigation, draftKey]);

  return null;
}
