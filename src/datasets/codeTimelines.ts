import type { CodeMilestone } from '../risk/site';
import type timelineTable from './codeMilestones.json';

export type TimelineCountryCode = keyof typeof timelineTable;

function loadTimelines(): Record<TimelineCountryCode, CodeMilestone[]> {
  // An import would evaluate the table at start-up.
  return require('./codeMilestones.json');
}

export function hasCodeTimeline(countryCode: string): countryCode is TimelineCountryCode {
  return Object.keys(loadTimelines()).includes(countryCode);
}

/** Returns the country's seismic code editions in ascending order of year. */
export function getCodeMilestones(countryCode: string): CodeMilestone[] | null {
  return hasCodeTimeline(countryCode) ? loadTimelines()[countryCode] : null;
}
