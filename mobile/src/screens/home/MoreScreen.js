import { MORE } from '../../features/home/sections.js';
import { Card, Row, Screen } from '../../shared/ui/index.js';

export default function MoreScreen({ navigation }) {
  return (
    <Screen title="More">
      <Card>
        {MORE.map(({ route, label, icon, hint }) => (
          <Row
            key={route}
            icon={icon}
            title={label}
            subtitle={hint}
            chevron
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </Card>
    </Screen>
  );
}
