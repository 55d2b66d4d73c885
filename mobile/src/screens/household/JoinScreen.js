import { object, string } from 'yup';
import { joinHousehold } from '../../features/household/api.js';
import { useDirectory, useStoreAction } from '../../shared/store/hooks.js';
import { FormScreen, Notice, TextField } from '../../shared/ui/index.js';

const schema = object({
  code: string().test(
    'length',
    'A code has 8 characters.',
    (text = '') => text.replace(/[\s\p{Pd}]/gu, '').length === 8,
  ),
});

export default function JoinScreen() {
  const join = useStoreAction(joinHousehold);
  const household = useDirectory()?.household;
  return (
    <FormScreen
      title="Join with code"
      initialValues={{ code: '' }}
      schema={schema}
      onSubmit={({ code }) => join(code)}
      submitLabel="Join"
      confirmLeave={false}
    >
      <TextField
        name="code"
        label="Invite code"
        hint="The owner or an admin makes one under Members. It works once, for 48 hours."
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        submitOnEnter
      />
      {household && (
        <Notice icon="🔒">
          {`Everything in ${household.name} comes with you as only-me, until you choose to share it. Categories are matched by name; the rest become tags.`}
        </Notice>
      )}
    </FormScreen>
  );
}
