import { createFakeDatasets } from '../../test/fakes/datasetAssets';
import { hasCodeTimeline } from './codeTimelines';
import { resolveCountry } from './country';

// `var` is hoisted, so a module factory could record its call even while the imports above run.
// eslint-disable-next-line no-var -- see above
var mockLoadedModules: string[] | undefined;

jest.mock('@rapideditor/country-coder', () => {
  (mockLoadedModules ??= []).push('country-coder');
  return jest.requireActual('@rapideditor/country-coder');
});

jest.mock('./codeMilestones.json', () => {
  (mockLoadedModules ??= []).push('timelines');
  return jest.requireActual('./codeMilestones.json');
});

it('evaluates the country library and the timeline table only at their first use', () => {
  expect(mockLoadedModules).toBeUndefined();

  resolveCountry(createFakeDatasets(), { lat: 39.92, lon: 32.85 });
  hasCodeTimeline('TR');

  expect(mockLoadedModules).toEqual(['country-coder', 'timelines']);
});
