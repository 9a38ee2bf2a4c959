import type { CodeContext } from './assessment';
import type { CodeMilestone } from './site';

/** A building finished this soon after a change of level was often designed before it. */
const TRANSITION_YEARS = 3;

/** Returns the latest milestone at or before `year`; null when `year` precedes them all. */
export function findCodeMilestone(milestones: CodeMilestone[], year: number): CodeMilestone | null {
  return milestones.findLast((milestone) => milestone.year <= year) ?? null;
}

/** Keeps the first milestone and each one whose level differs from its predecessor's. */
function getLevelChanges(milestones: CodeMilestone[]): CodeMilestone[] {
  return milestones.filter(({ level }, index) => level !== milestones[index - 1]?.level);
}

/** Returns the change of level that `year` follows by at most `TRANSITION_YEARS`, if any. */
export function findRecentLevelChange(
  milestones: CodeMilestone[],
  year: number,
): CodeMilestone | null {
  const change = findCodeMilestone(getLevelChanges(milestones).slice(1), year);
  return change && year - change.year <= TRANSITION_YEARS ? change : null;
}

export function getCodeContext(
  milestones: CodeMilestone[] | null,
  constructionYear: number,
): CodeContext | null {
  if (!milestones) return null;
  const milestone = findCodeMilestone(milestones, constructionYear);
  return milestone && { milestone, levelChanges: getLevelChanges(milestones) };
}
