import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import type { IconName } from '../../../components/Icon';
import type { MessageKey } from '../../../i18n/messages';
import { useTranslator } from '../../../i18n/TranslatorContext';
import { selectBuildingSummaries } from '../../../store/buildings';
import { useAppSelector } from '../../../store/hooks';
import type { DeviceOrigin } from '../hooks/useDeviceOrigin';
import { StatusMessage } from './StatusMessage';

interface LocationHelpProps {
  device: DeviceOrigin;
  onChooseBuilding: () => void;
}

interface Remedy {
  icon: IconName;
  title: MessageKey;
  body: MessageKey;
  action: MessageKey;
  onPress: () => void;
}

function getRemedy({ state, requestPermission, openSettings, restart }: DeviceOrigin): Remedy {
  if (state.status === 'undetermined' || state.status === 'denied') {
    const canAsk = state.status === 'undetermined' || state.canAskAgain;
    return {
      icon: 'map-marker-radius-outline',
      title: 'map.status.permissionTitle',
      body: 'map.status.permissionBody',
      action: canAsk ? 'map.status.allowLocation' : 'map.status.openSettings',
      onPress: canAsk ? requestPermission : openSettings,
    };
  }
  const isDisabled = state.status === 'disabled';
  return {
    icon: isDisabled ? 'map-marker-off-outline' : 'crosshairs-question',
    title: isDisabled ? 'map.status.disabledTitle' : 'map.status.noFixTitle',
    body: isDisabled ? 'map.status.disabledBody' : 'map.status.noFixBody',
    action: 'common.retry',
    onPress: restart,
  };
}

/** Explains why there is no position, and offers both the location and a building. */
export function LocationHelp({ device, onChooseBuilding }: LocationHelpProps): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const hasBuildings = useAppSelector((state) => selectBuildingSummaries(state).length > 0);
  const { icon, title, body, action, onPress } = getRemedy(device);
  return (
    <StatusMessage icon={icon} title={t(title)} body={t(body)}>
      <Button label={t(action)} onPress={onPress} />
      <Button
        variant="tonal"
        label={t(hasBuildings ? 'map.status.chooseBuilding' : 'common.newAnalysis')}
        onPress={hasBuildings ? onChooseBuilding : () => navigation.navigate('Locate')}
      />
    </StatusMessage>
  );
}
