import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card } from '../../../components/Card';
import { Disclosure } from '../../../components/Disclosure';
import { Text } from '../../../components/Text';
import { useTranslator } from '../../../i18n/TranslatorContext';
import type { ActionsSection, TextSection } from '../../../reporting/reportTypes';
import { ActionItem } from './ActionItem';
import { CostMark } from './CostMark';

interface ActionsCardProps {
  actions: ActionsSection;
  contacts: TextSection;
}

export function ActionsCard({ actions, contacts }: ActionsCardProps): ReactElement {
  const { t } = useTranslator();
  const remainingGroups = actions.groups
    .map((group) => ({
      ...group,
      actions: group.actions.filter((action) => !actions.first.includes(action)),
    }))
    .filter((group) => group.actions.length > 0);
  const remainingCount = remainingGroups.flatMap((group) => group.actions).length;
  const isGeneralOnly = actions.groups.every(({ key }) => key === 'GENERAL');
  const note = (
    <Text variant="caption" isSecondary>
      {actions.note}
    </Text>
  );

  return (
    <Card title={actions.firstTitle} style={styles.card}>
      {actions.first.map((action) => (
        <ActionItem key={action.key} action={action} />
      ))}
      {isGeneralOnly && note}
      <View>
        <Divider />
        <Disclosure label={t('report.actions.more', { count: remainingCount })}>
          <View style={styles.details}>
            {remainingGroups.map((group) => (
              <Fragment key={group.key}>
                <Text variant="label" role="heading" isSecondary>
                  {group.title}
                </Text>
                {group.actions.map((action) => (
                  <ActionItem key={action.key} action={action} />
                ))}
              </Fragment>
            ))}
            {!isGeneralOnly && note}
          </View>
        </Disclosure>
        <Divider />
        <Disclosure label={contacts.title}>
          <View style={styles.details}>
            {contacts.paragraphs.map((paragraph) => (
              <Text key={paragraph} selectable>
                {paragraph}
              </Text>
            ))}
          </View>
        </Disclosure>
        <Divider />
        <Disclosure label={actions.costTitle}>
          <View style={styles.details}>
            {actions.costBands.map((cost) => (
              <View key={cost.level} accessible>
                <CostMark cost={cost} />
                <Text isSecondary>{cost.meaning}</Text>
              </View>
            ))}
          </View>
        </Disclosure>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 6 },
  details: { gap: 14, paddingBottom: 14 },
});
