import type { Datasets } from '../../datasets/types';
import type { Translator } from '../../i18n/translator';
import type { Assessment } from '../../risk/assessment';
import type { Services } from '../../services/types';
import { getOrCreatePdf } from '../pdfCache';
import { renderComparisonHtml } from './comparisonDocument';
import { getPdfFileName } from './fileName';
import { renderReportHtml } from './reportDocument';

export interface PdfRequest {
  /** One for a report, or two to four for a comparison. */
  assessments: Assessment[];
  translator: Translator;
  loadDatasets: () => Promise<Datasets>;
}

interface PdfSource {
  title: string;
  isoDate: string;
  renderHtml: () => Promise<string>;
}

function getPdfSource(
  { assessments, translator, loadDatasets }: PdfRequest,
  currentDate: Date,
): PdfSource {
  const [assessment] = assessments;
  if (assessment && assessments.length === 1) {
    return {
      title: assessment.input.name,
      isoDate: assessment.createdAt,
      renderHtml: async () => renderReportHtml(assessment, await loadDatasets(), translator),
    };
  }
  return {
    title: translator.t('comparison.title'),
    isoDate: currentDate.toISOString(),
    renderHtml: async () => renderComparisonHtml(assessments, translator),
  };
}

/** Creates the PDF unless it is cached, and opens the share sheet. */
export async function sharePdf(request: PdfRequest, services: Services): Promise<void> {
  const { assessments, translator } = request;
  const { files, datasetAssets, pdfRenderer, sharing } = services;
  const { title, isoDate, renderHtml } = getPdfSource(request, services.getCurrentDate());
  const cacheKey = {
    buildingIds: assessments.map(({ buildingId }) => buildingId),
    versionParts: [
      ...assessments.map(({ id }) => id),
      translator.language,
      translator.units,
      datasetAssets.version,
    ],
    fileName: getPdfFileName(title, isoDate, translator),
  };
  const fileUri = await getOrCreatePdf(files, cacheKey, async () =>
    pdfRenderer.render(await renderHtml()),
  );
  await sharing.share(fileUri, { mimeType: 'application/pdf', title });
}
