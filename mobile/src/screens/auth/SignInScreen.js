import { object } from 'yup';
import {
  AddressField,
  EmailField,
  entranceRules,
  PasswordField,
  passwordRule,
} from '../../features/auth/fields.js';
import { useEntrance } from '../../features/auth/hooks.js';
import { SocialButtons } from '../../features/auth/SocialButtons.js';
import { Button, FormScreen, HeroCard, Notice, Text } from '../../shared/ui/index.js';

const schema = object({ ...entranceRules, password: passwordRule });

export default function SignInScreen({ navigation }) {
  const { address, isExpired, signIn } = useEntrance();
  return (
    <FormScreen
      title="Household Budget"
      initialValues={{ address, email: '', password: '' }}
      schema={schema}
      onSubmit={signIn}
      confirmLeave={false}
      submitLabel="Sign in"
      actions={
        <Button grow variant="secondary" label="Sign up" onPress={() => navigation.navigate('SignUp')} />
      }
    >
      <HeroCard>
        <Text variant="title">🏡 Money you share, privacy you keep</Text>
        <Text variant="caption">
          Each account is shared, balance-only or only yours. Works offline. Free.
        </Text>
      </HeroCard>
      {isExpired && (
        <Notice tone="warning" icon="⏳">
          You were signed out. Anything that you had not sent is still here, and goes once you are back.
        </Notice>
      )}
      <AddressField />
      <EmailField />
      <PasswordField submitOnEnter />
      <SocialButtons />
      <Button variant="link" label="Use a recovery code" onPress={() => navigation.navigate('Recover')} />
    </FormScreen>
  );
}
