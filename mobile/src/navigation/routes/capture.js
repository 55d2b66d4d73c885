import AiKeyScreen from '../../screens/assistant/AiKeyScreen.js';
import AssistantScreen from '../../screens/assistant/AssistantScreen.js';
import ScanScreen from '../../screens/scan/ScanScreen.js';

export const captureRoutes = {
  Scan: { path: 'scan', screen: ScanScreen },
  Assistant: { path: 'assistant', screen: AssistantScreen },
  AiKey: { path: 'settings/ai-key', screen: AiKeyScreen },
};
