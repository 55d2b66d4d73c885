import { EmptyState } from './EmptyState.js';
import { Loading } from './Loading.js';
import { Screen } from './Screen.js';

/** A whole screen for while the app cannot show itself yet: EmptyState's props, or a spinner without them. */
export function Interlude({ footer, ...message }) {
  return <Screen footer={footer}>{message.title ? <EmptyState {...message} /> : <Loading />}</Screen>;
}
