import { EntranceForm } from '../../features/auth/EntranceForm.js';
import { PasswordField, passwordRule } from '../../features/auth/fields.js';
import { useEntrance } from '../../features/auth/hooks.js';
import { SocialButtons } from '../../features/auth/SocialButtons.js';
import { Button, HeroCard, Notice, Text } from '../../shared/ui/index.js';

export default function SignInScreen({ navigation }) {
  const { isExpired, signIn } = useEntrance();
  const intro = (
    <>
      <HeroCard>
        <Text variant="title" maxFontSizeMultiplier={1.4}>
          🏡 Money you share, privacy you keep
        </Text>
        <Text variant="caption">
          Each account is shared, balance-only or only yours. Works offline. Free.
        </Text>
      </HeroCard>
      {isExpired && (
        <Notice tone="warning" icon="⏳">
          You were signed out. Anything that you had not sent is still here, and is sent once you sign in.
        </Notice>
      )}
    </>
  );
  return (
    <EntranceForm
      title="Household Budget"
      intro={intro}
      rules={{ password: passwordRule }}
      onSubmit={signIn}
      submitLabel="Sign in"
      actions={
        <Button grow variant="secondary" label="Sign up" onPress={() => navigation.navigate('SignUp')} />
      }
    >
      <PasswordField submitOnEnter />
      <SocialButtons />
      <Button variant="link" label="Use a recovery code" onPress={() => navigation.navigate('Recover')} />
    </EntranceForm>
  );
}
