import type { Datasets } from '../../../datasets/types';
import { getCompassDirection } from '../../../geo/distance';
import type { Translator } from '../../../i18n/translator';
import type { Assessment } from '../../../risk/assessment';
import { NEARBY_FAULT_RADIUS_KM, type NearbyFault } from '../../../risk/site';
import { buildFaultSection } from '../../siteSections';
import {
  addTopMargin,
  createRow,
  createTableRow,
  createSecondaryText,
  createStack,
  createText,
  type PdfElement,
} from '../layout/elements';
import type { Section } from '../layout/pagination';
import { COLUMN_GAP, createNote, createParagraph, createShortSection } from '../parts';
import { createFaultMap } from './faultMap';

const MAX_LISTED_FAULTS = 4;

/** The first is always the fault that was scored, which a newer dataset may no longer hold. */
function findListedFaults(assessment: Assessment, datasets: Datasets): NearbyFault[] {
  const { nearestFault, input, datasetVersion } = assessment;
  if (!nearestFault) return [];
  if (datasets.version !== datasetVersion) return [nearestFault];
  const otherFaults = datasets.faults
    .findWithin(input, NEARBY_FAULT_RADIUS_KM)
    .filter(({ id }) => id !== nearestFault.id);
  return [nearestFault, ...otherFaults].slice(0, MAX_LISTED_FAULTS);
}

function createFaultRow(
  fault: NearbyFault,
  assessment: Assessment,
  translator: Translator,
): PdfElement {
  const { name, distance, details } = buildFaultSection(
    { ...assessment, nearestFault: fault },
    translator,
  );
  const variant = fault === assessment.nearestFault ? 'strong' : 'body';
  const direction = getCompassDirection(assessment.input, fault.closestPoint);
  const columns = [
    createText(name, variant, { isIsolated: true }),
    { width: 220, content: createSecondaryText(details.join(' · '), 'caption') },
    {
      width: 106,
      content: createSecondaryText(translator.t(`terms.direction.${direction}`), 'caption'),
    },
    { width: 96, content: createText(distance ?? '', variant, { align: 'end' }) },
  ];
  return createTableRow(createRow(columns, COLUMN_GAP, 'center'), 5);
}

export function createFaultSection(
  assessment: Assessment,
  datasets: Datasets,
  translator: Translator,
): Section {
  const { t } = translator;
  const rows = findListedFaults(assessment, datasets).map((fault) =>
    createFaultRow(fault, assessment, translator),
  );
  return createShortSection(t('pdf.faultsTitle'), [
    addTopMargin(createFaultMap(assessment, datasets, translator), 8),
    rows.length > 0
      ? addTopMargin(createStack(rows), 8)
      : createParagraph(buildFaultSection(assessment, translator).name),
    datasets.version !== assessment.datasetVersion &&
      createNote(t('pdf.newerMapData', { version: datasets.version })),
  ]);
}
