import { useModelSetup } from '../../features/assistant/hooks.js';
import { SetupForm } from '../../features/assistant/SetupForm.js';
import { Interlude } from '../../shared/ui/index.js';

export default function AiKeyScreen({ navigation }) {
  const [setup, setSetup, isLoaded] = useModelSetup();
  if (!isLoaded) return <Interlude />;
  return <SetupForm setup={setup} onChange={(next) => setSetup(next).then(navigation.goBack)} />;
}
