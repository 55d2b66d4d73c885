import { StyleSheet } from 'react-native';
import { space } from '../../theme/index.js';
import { Screen } from '../Screen.js';
import { Stack } from '../Stack.js';
import { Form, FormSlot } from './Form.js';
import { FormError } from './FormError.js';
import { SubmitButton } from './SubmitButton.js';

/** A Form that fills a Screen, with Save in the footer and any other `actions` before it. */
export function FormScreen({ title, submitLabel, submitVariant, actions, children, ...form }) {
  const footer = (
    <>
      <FormError />
      <Stack row gap="sm">
        <FormSlot content={actions} />
        <SubmitButton grow label={submitLabel} variant={submitVariant} />
      </Stack>
    </>
  );
  return (
    <Form {...form}>
      <Screen title={title} footer={footer} style={styles.fields}>
        <FormSlot content={children} />
      </Screen>
    </Form>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.lg } });
