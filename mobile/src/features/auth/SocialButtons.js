import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSession } from '../../shared/auth/SessionProvider.js';
import { returnAddress, takeReturn, visitProvider } from '../../shared/platform/providerPage';
import { Button, Notice, Stack, useForm } from '../../shared/ui/index.js';
import { readAddress } from './address.js';
import { finishSocialSignIn, listProviders, startSocialSignIn } from './social.js';

const TYPING_PAUSE_MS = 800;

/** The providers of the server in the form, asked once the person has stopped typing its address. */
function useProviders() {
  const typed = readAddress(useForm().values.address);
  const [address, setAddress] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setAddress(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  const { data } = useQuery({
    queryKey: ['providers', address],
    queryFn: () => listProviders(address),
    enabled: Boolean(address),
    gcTime: 0,
  });
  return { address, providers: (address === typed && data) || [] };
}

/** Goes inside a form that has an `address`. */
export function SocialButtons() {
  const session = useSession();
  const { address, providers } = useProviders();
  const [error, setError] = useState(null);

  useEffect(() => {
    const returned = takeReturn();
    if (returned) finishSocialSignIn(session, returned).catch(setError);
  }, [session]);

  async function signInWith(provider) {
    setError(null);
    const { url, verifier } = await startSocialSignIn(session, {
      address,
      provider,
      returnTo: returnAddress,
    });
    const returned = await visitProvider(url, verifier);
    if (returned) await finishSocialSignIn(session, returned);
  }

  if (providers.length === 0 && !error) return null;
  return (
    <Stack gap="sm">
      {error && <Notice tone="negative">{error.message}</Notice>}
      {providers.map(({ id, name }) => (
        <Button
          key={id}
          variant="secondary"
          label={`Continue with ${name}`}
          onPress={() => signInWith(id).catch(setError)}
        />
      ))}
    </Stack>
  );
}
