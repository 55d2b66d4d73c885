import { useState } from 'react';
import { object, string } from 'yup';
import { useSessionState } from '../../shared/auth/SessionProvider.js';
import { modelSecret } from '../../shared/platform/modelSecret';
import {
  Button,
  Card,
  FormScreen,
  PickerSheet,
  SegmentedField,
  SwitchField,
  Text,
  TextField,
  useForm,
} from '../../shared/ui/index.js';
import { createModelClient, PROVIDERS } from './models/index.js';
import { readSetup } from './setup.js';

const BLANK = {
  provider: 'openAi',
  address: PROVIDERS.openAi.address,
  key: '',
  model: '',
  includesPrivate: false,
};
const OPTIONS = Object.entries(PROVIDERS).map(([value, { label }]) => ({ value, label }));
const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

const schema = object({ model: string().trim().required('Choose a model from the list, or type its name.') });

// One provider's key must not go to another.
const startAfresh = (provider, { setValues }) =>
  setValues((values) => ({ ...values, address: PROVIDERS[provider].address, key: '', model: '' }));

function ModelField({ serverAddress }) {
  const { values, setFieldValue } = useForm();
  const [models, setModels] = useState(null);
  const list = async () => setModels(await createModelClient(readSetup(values, serverAddress)).listModels());
  return (
    <>
      <TextField name="model" label="Model" action={{ label: 'List models', onPress: list }} {...VERBATIM} />
      {models && (
        <PickerSheet
          title="Model"
          options={models.map((id) => ({ value: id, label: id }))}
          value={values.model}
          onChange={(id) => setFieldValue('model', id)}
          onClose={() => setModels(null)}
        />
      )}
    </>
  );
}

/** `onChange` gets the new setup, or null to remove it. */
export function SetupForm({ setup, onChange }) {
  const { address } = useSessionState();
  return (
    <FormScreen
      title="AI key"
      initialValues={setup ?? BLANK}
      schema={schema}
      onSubmit={(values) => onChange(readSetup(values, address))}
      confirmLeave={false}
      actions={setup && <Button grow variant="secondary" label="Remove key" onPress={() => onChange(null)} />}
    >
      <Card icon="📤" title="What the provider gets">
        <Text variant="caption">
          Your questions, the names of members, accounts and categories, and the figures and entries that an
          answer needs, with their shops and notes. The provider may charge you.
        </Text>
        <Text variant="caption" tone="muted">
          {`Your key is kept ${modelSecret.place}. Your household’s server never gets it.`}
        </Text>
      </Card>
      <SegmentedField name="provider" label="Provider" options={OPTIONS} onChange={startAfresh} />
      <TextField name="address" label="Address" inputMode="url" {...VERBATIM} />
      <TextField name="key" label="Key" hint="A model at home may need none." secure autoComplete="off" />
      <ModelField serverAddress={address} />
      <SwitchField
        name="includesPrivate"
        label="Include what is not shared"
        hint="Your only-me accounts, and balance-only ones as you see them."
      />
    </FormScreen>
  );
}
