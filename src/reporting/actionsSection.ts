import type { Translator } from '../i18n/translator';
import { type AssessmentResult, RECOMMENDATION_GROUPS } from '../risk/assessment';
import {
  COST_BANDS,
  type CostBand,
  type RecommendationKey,
  RECOMMENDATIONS,
} from '../risk/recommendationCatalog';
import { ACTION_ICONS } from './reportIcons';
import type { ActionRow, ActionsSection, CostBandRow, TextSection } from './reportTypes';

const FIRST_ACTION_COUNT = 3;

const URGENT_ACTIONS: readonly RecommendationKey[] = ['URGENT_INSPECTION', 'LEAVE_IF_WORSENING'];

const COUNTRY_CONTACTS = [
  { countryCode: 'TR', emergencyNumber: '112' },
  { countryCode: 'JP', emergencyNumber: '119' },
  { countryCode: 'US', emergencyNumber: '911' },
  { countryCode: 'PT', emergencyNumber: '112' },
] as const;

function buildCostBandRow(costBand: CostBand, { t }: Translator): CostBandRow {
  return {
    level: COST_BANDS.indexOf(costBand) + 1,
    label: t(`advice.cost.${costBand}.label`),
    meaning: t(`advice.cost.${costBand}.meaning`),
  };
}

function buildActionRow(key: RecommendationKey, translator: Translator): ActionRow {
  const { t } = translator;
  const { costBand, actor } = RECOMMENDATIONS[key];
  return {
    key,
    icon: ACTION_ICONS[key],
    tone: URGENT_ACTIONS.includes(key) ? 'VERY_HIGH' : 'PRIMARY',
    title: t(`advice.action.${key}.title`),
    body: t(`advice.action.${key}.body`),
    cost: buildCostBandRow(costBand, translator),
    actor: t(`advice.actor.${actor}`),
  };
}

export function buildActionsSection(
  { recommendations }: AssessmentResult,
  translator: Translator,
): ActionsSection {
  const { t } = translator;
  const groups = RECOMMENDATION_GROUPS.map((group) => ({
    key: group,
    title: t(`advice.group.${group}`),
    actions: recommendations[group].map((key) => buildActionRow(key, translator)),
  })).filter(({ actions }) => actions.length > 0);

  return {
    firstTitle: t('report.actions.first'),
    first: groups.flatMap(({ actions }) => actions).slice(0, FIRST_ACTION_COUNT),
    title: t('report.actions.title'),
    groups,
    note: t('advice.baselineNote'),
    costTitle: t('report.actions.costs'),
    costBands: COST_BANDS.map((costBand) => buildCostBandRow(costBand, translator)),
  };
}

export function buildContactsSection({ input }: AssessmentResult, { t }: Translator): TextSection {
  const paragraphs = [t('advice.contact.general')];
  const contact = COUNTRY_CONTACTS.find(({ countryCode }) => countryCode === input.countryCode);
  if (contact) {
    paragraphs.push(t(`advice.contact.${contact.countryCode}`));
    if (contact.countryCode === 'TR') paragraphs.push(t('advice.contact.law6306'));
    paragraphs.push(t('advice.contact.emergency', { number: contact.emergencyNumber }));
  }
  return { title: t('report.contacts'), paragraphs };
}
