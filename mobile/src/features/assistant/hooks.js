import * as Speech from 'expo-speech';
import { useEffect, useRef, useState } from 'react';
import { useSessionState } from '../../shared/auth/SessionProvider.js';
import { useStoredValue } from '../../shared/config/preferences.js';
import { today } from '../../shared/format.js';
import { modelSecret } from '../../shared/platform/modelSecret';
import { STORE_KEY } from '../../shared/store/context.js';
import { useStore } from '../../shared/store/hooks.js';
import { answer } from './api.js';
import { createModelClient } from './models/index.js';

/** `[setup, set, isLoaded]`. A setup is `{ provider, address, key, model, includesPrivate }`, or null. */
export function useModelSetup() {
  const userId = useSessionState().user?.id;
  const access = {
    // After an expired sign-in, the next person on this phone may be someone else.
    async read() {
      const kept = JSON.parse(await modelSecret.get());
      return kept && kept.userId === userId ? kept.setup : null;
    },
    write: (setup) => (setup ? modelSecret.set(JSON.stringify({ userId, setup })) : modelSecret.remove()),
  };
  return useStoredValue([STORE_KEY, 'modelSetup'], access, null);
}

/** `say` reads a text aloud while `isSpoken`. Switching off or leaving stops it. */
export function useVoice() {
  const [isSpoken, setSpoken] = useState(false);
  // An answer can arrive after the switch has changed or the screen has closed.
  const isListening = useRef(false);
  useEffect(() => {
    if (!isSpoken) return undefined;
    isListening.current = true;
    return () => {
      isListening.current = false;
      Speech.stop();
    };
  }, [isSpoken]);

  async function say(text) {
    if (!isListening.current) return;
    await Speech.stop();
    Speech.speak(text.slice(0, Speech.maxSpeechInputLength));
  }
  return { isSpoken, setSpoken, say };
}

/** Each of `turns` is a `question`, which gains `text` and `proposals`, or an `error`. Kept only in memory. */
export function useChat(setup, say) {
  const store = useStore();
  const [turns, setTurns] = useState([]);
  const isWaiting = turns.some(({ text, error }) => text === undefined && !error);

  async function ask(question) {
    const asked = { question };
    setTurns([...turns, asked]);
    const history = turns.filter((turn) => turn.history).at(-1)?.history;
    const options = { question, history, today: today(), includesPrivate: setup.includesPrivate };
    const outcome = await answer(store, createModelClient(setup), options).catch((error) => ({ error }));
    setTurns((all) => all.map((turn) => (turn === asked ? { question, ...outcome } : turn)));
    await say(outcome.error?.message ?? (outcome.text || 'Open the form to check it.'));
  }

  return { turns, isWaiting, ask, clear: () => setTurns([]) };
}
