import type { Datasets } from '../../datasets/types';
import type { Translator } from '../../i18n/translator';
import type { Assessment } from '../../risk/assessment';
import { buildReportModel } from '../reportModel';
import { createClosingSections } from './closingSections';
import { renderDocument } from './layout/document';
import { createParagraph, createShortSection } from './parts';
import {
  createCostSection,
  createQuestionsSection,
  createRecommendationSections,
} from './report/actionSections';
import {
  createAnswersSection,
  createFactorsSection,
  createFindingsSection,
} from './report/buildingSections';
import {
  createCodeSection,
  createEarthquakeSection,
  createSiteNoticeSection,
  createZoneSections,
} from './report/contextSections';
import { createCover } from './report/cover';
import { createFaultSection } from './report/faultSection';

export function renderReportHtml(
  assessment: Assessment,
  datasets: Datasets,
  translator: Translator,
): string {
  const model = buildReportModel(assessment, translator);
  const cover = createCover(model, assessment.input, translator);
  return renderDocument(
    {
      title: model.name,
      cover: cover.element,
      sections: [
        createFindingsSection(cover.remainingReasons, translator),
        createFactorsSection(model, translator),
        createAnswersSection(model),
        createFaultSection(assessment, datasets, translator),
        createSiteNoticeSection(model, translator),
        createEarthquakeSection(model.earthquakes),
        ...createZoneSections(model.zone),
        createCodeSection(model.code),
        ...createRecommendationSections(model.actions),
        createCostSection(model.actions),
        createShortSection(model.contacts.title, model.contacts.paragraphs.map(createParagraph)),
        createQuestionsSection(translator),
        ...createClosingSections([model], translator),
      ],
    },
    translator,
  );
}
