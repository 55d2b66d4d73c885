import { Linking } from 'react-native';
import { Row } from '../../shared/ui/index.js';
import { installedVersion, useUpdate } from './hooks.js';

export function VersionRow() {
  const update = useUpdate();
  return (
    <Row
      icon="✨"
      title="Version"
      value={installedVersion}
      subtitle={update && `${update.version} is available`}
      {...(update?.url && { chevron: true, onPress: () => Linking.openURL(update.url) })}
    />
  );
}
