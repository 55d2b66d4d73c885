import { useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { object } from 'yup';
import { useSession, useSessionState } from '../../shared/auth/SessionProvider.js';
import { size, space, useTheme } from '../../shared/theme/index.js';
import { Button, EmptyState, Form, FormError, SubmitButton } from '../../shared/ui/index.js';
import { useObservable } from '../../shared/useObservable.js';
import { PasswordField, passwordRule } from '../auth/fields.js';
import { checkPassword } from './api.js';

const schema = object({ password: passwordRule });

function Locked({ lock, needsPassword }) {
  const session = useSession();
  const { hasPassword } = useSessionState().user;
  useEffect(() => Keyboard.dismiss(), []);

  const submit = ({ password }) => checkPassword(session, password).then(lock.open);
  const way = hasPassword ? 'enter your password' : 'sign in again';
  const message =
    needsPassword && `This phone’s screen lock is off or unavailable, so ${way}. Nothing is lost.`;
  return (
    <>
      <EmptyState icon="🔒" title="Household Budget is locked" message={message} />
      {!needsPassword && <Button label="Unlock" onPress={lock.unlock} />}
      {needsPassword && hasPassword && (
        <Form initialValues={{ password: '' }} schema={schema} onSubmit={submit}>
          <FormError />
          <PasswordField submitOnEnter />
          <SubmitButton label="Unlock" />
        </Form>
      )}
      {needsPassword && <Button variant="link" label="Sign in again" onPress={session.expire} />}
    </>
  );
}

/** Not a Screen, which would draw the app's toasts and what they say. */
export function Cover({ lock }) {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const { isLocked, needsPassword } = useObservable(lock.state);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.column,
          { paddingTop: top + space.lg, paddingBottom: bottom + space.lg },
        ]}
      >
        {isLocked && <Locked lock={lock} needsPassword={needsPassword} />}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: size.page, alignSelf: 'center', gap: space.md, padding: space.lg },
});
