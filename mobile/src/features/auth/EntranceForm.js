import { object, string } from 'yup';
import { isAddressSettable } from '../../shared/platform/server';
import { FormScreen, TextField } from '../../shared/ui/index.js';
import { readAddress } from './address.js';
import { useEntrance } from './hooks.js';

const schema = object({
  address: string().test('address', 'Enter your server’s address, such as budget.example.com.', (text) =>
    Boolean(readAddress(text ?? '')),
  ),
  email: string().trim().required('Enter your email.'),
});

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

/** Every way in asks for the server and the email, below an `intro`. `rules` are for the fields in `children`. */
export function EntranceForm({ intro, rules, children, ...form }) {
  const { address } = useEntrance();
  const blanks = Object.fromEntries(Object.keys(rules).map((name) => [name, '']));
  return (
    <FormScreen
      initialValues={{ address, email: '', ...blanks }}
      schema={schema.shape(rules)}
      confirmLeave={false}
      {...form}
    >
      {intro}
      {isAddressSettable && (
        <TextField
          name="address"
          label="Server address"
          hint="Whoever set up your family’s server has this."
          inputMode="url"
          {...VERBATIM}
        />
      )}
      <TextField name="email" label="Email" inputMode="email" autoComplete="email" {...VERBATIM} />
      {children}
    </FormScreen>
  );
}
