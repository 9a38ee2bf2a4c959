import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '../../../components/BottomSheet';
import { IconTile } from '../../../components/IconTile';
import { Notice } from '../../../components/Notice';
import type { SheetProps } from '../../../components/SheetFrame';
import { SoilDiagram } from '../../../components/SoilDiagram';
import { useTranslator } from '../../../i18n/TranslatorContext';
import { SOIL_CLASSES } from '../../../risk/building';
import { RADII } from '../../../theme/layout';
import { HelpTopic } from './HelpTopic';

const PICTURE_SIZE = 56;

export function SoilHelpSheet(props: Pick<SheetProps, 'isVisible' | 'onClose'>): ReactElement {
  const { t } = useTranslator();
  return (
    <BottomSheet {...props} title={t('terms.factor.SOIL')}>
      <Notice kind="info" title={t('form.soil.unsureTitle')} message={t('form.soil.unsureHelp')} />
      {SOIL_CLASSES.map((soilClass) => (
        <HelpTopic
          key={soilClass}
          picture={
            <View style={styles.picture}>
              <SoilDiagram soilClass={soilClass} width={PICTURE_SIZE} height={PICTURE_SIZE} />
            </View>
          }
          title={`${soilClass} · ${t(`terms.soil.${soilClass}`)}`}
          text={t(`form.soil.hints.${soilClass}`)}
        />
      ))}
      <HelpTopic
        picture={<IconTile icon="earth" size={PICTURE_SIZE} />}
        title={t('form.soil.lettersTitle')}
        text={t('form.soil.lettersHelp')}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ picture: { borderRadius: RADII.group, overflow: 'hidden' } });
