import type { CodeMilestone } from '../risk/site';
import type timelineTable from './codeTimelines.json';

export type TimelineCountryCode = keyof typeof timelineTable;

function loadTimelines(): Record<TimelineCountryCode, CodeMilestone[]> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would evaluate the table at start-up
  return require('./codeTimelines.json');
}

export function hasCodeTimeline(countryCode: string): countryCode is TimelineCountryCode {
  return Object.keys(loadTimelines()).includes(countryCode);
}

/** Returns the country's seismic code editions in ascending order of year. */
export function getCodeMilestones(countryCode: string): CodeMilestone[] | null {
  return hasCodeTimeline(countryCode) ? loadTimelines()[countryCode] : null;
}
