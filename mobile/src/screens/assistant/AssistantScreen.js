import { Chat } from '../../features/assistant/Chat.js';
import { useModelSetup } from '../../features/assistant/hooks.js';
import { SetupForm } from '../../features/assistant/SetupForm.js';
import { Interlude } from '../../shared/ui/index.js';

export default function AssistantScreen({ navigation }) {
  const [setup, setSetup, isLoaded] = useModelSetup();
  if (!isLoaded) return <Interlude />;
  if (!setup) return <SetupForm onChange={setSetup} />;
  // What was said under one setup must not be sent on under another.
  const chatKey = [setup.provider, setup.address, setup.model, setup.includesPrivate].join(' ');
  return <Chat key={chatKey} setup={setup} onEditSetup={() => navigation.navigate('AiKey')} />;
}
