import { createAssessment } from '../../../test/builders';
import { createFakeDatasets } from '../../../test/fakes/datasetAssets';
import { createFakeServices } from '../../../test/fakes/services';
import { createTranslator } from '../../i18n/translator';
import { type PdfRequest, sharePdf } from './sharePdf';

const datasets = createFakeDatasets();
const REQUEST: PdfRequest = {
  assessments: [createAssessment()],
  translator: createTranslator('en', 'KM'),
  loadDatasets: async () => datasets,
};

test('shares the cached file when nothing has changed', async () => {
  const services = createFakeServices();
  await sharePdf(REQUEST, services);
  await sharePdf(REQUEST, services);
  expect(services.pdfRenderer.render).toHaveBeenCalledTimes(1);
  expect(services.sharing.share).toHaveBeenCalledTimes(2);
});

test.each<[string, Partial<PdfRequest>]>([
  ['assessment', { assessments: [createAssessment({ id: 'assessment-2' })] }],
  ['language', { translator: createTranslator('de', 'KM') }],
  ['unit', { translator: createTranslator('en', 'MI') }],
])('another %s replaces the cached file', async (_title, changes) => {
  const services = createFakeServices();
  await sharePdf(REQUEST, services);
  await sharePdf({ ...REQUEST, ...changes }, services);
  expect(services.pdfRenderer.render).toHaveBeenCalledTimes(2);
  expect(services.files.contents.size).toBe(1);
});

test('shares a comparison for several assessments', async () => {
  const services = createFakeServices();
  const other = createAssessment({
    id: 'assessment-2',
    buildingId: 'building-2',
    input: { name: 'Other' },
  });
  await sharePdf({ ...REQUEST, assessments: [...REQUEST.assessments, other] }, services);
  expect(services.pdfRenderer.render).toHaveBeenCalledWith(
    expect.stringMatching(/Test building.*Other/s),
  );
  expect(services.sharing.share).toHaveBeenCalledWith(
    expect.stringMatching(/Basalt-Comparison-[\d-]+\.pdf$/),
    expect.anything(),
  );
});
