import { countOf } from '@household-budget/entities';
import { useSession, useSessionState } from '../../shared/auth/SessionProvider.js';
import { modelSecret } from '../../shared/platform/modelSecret';
import { removeExportedFiles } from '../../shared/platform/share';
import { clearReminders } from '../../shared/reminders/index.js';
import { useStore } from '../../shared/store/hooks.js';
import { useConfirm } from '../../shared/ui/index.js';
import { changePassword, deleteSignIn, recover, signIn, signOut, signUp } from './api.js';

export function useEntrance() {
  const session = useSession();
  const { address, isExpired } = useSessionState();
  return {
    address,
    isExpired,
    signIn: (values) => signIn(session, values),
    signUp: (values) => signUp(session, values),
    recover: (values) => recover(session, values),
    dismissRecoveryCode: () => session.setRecoveryCode(null),
  };
}

/** Leaves nothing of the signed-in person on this device. */
function useForgetMe() {
  const session = useSession();
  const store = useStore();
  return async () => {
    await clearReminders();
    await modelSecret.remove();
    removeExportedFiles();
    await signOut(session, store);
  };
}

export function useSignOut() {
  const store = useStore();
  const confirm = useConfirm();
  const forgetMe = useForgetMe();

  return async () => {
    const unsent = store.unsent().length + store.outbox.get().filter(({ problem }) => problem).length;
    const question = unsent
      ? {
          title: `${countOf(unsent, 'Save has', 'Saves have')} not reached the server`,
          message: 'Signing out now loses what has not been sent. Connect first to keep it.',
          confirmLabel: 'Sign out and lose it',
          danger: true,
        }
      : {
          title: 'Sign out?',
          message: 'This removes the household from this device. It all comes back when you sign in again.',
          confirmLabel: 'Sign out',
        };
    if (await confirm(question)) await forgetMe();
  };
}

export function useOwnSignIn() {
  const session = useSession();
  const forgetMe = useForgetMe();
  return {
    hasPassword: useSessionState().user?.hasPassword,
    changePassword: (passwords) => changePassword(session, passwords),
    deleteSignIn: (password) => deleteSignIn(session, password).then(forgetMe),
  };
}
