import type { TFunction } from 'i18next';

import type { GroupValues, IntervalValues } from './formValues';

/**
 * A plain stage is one interval that plays once. An edited count is text, so a group keeps its
 * repeat control when the user lowers the count to 1.
 */
export function isPlainStage({ intervals, repeatCount }: GroupValues): boolean {
  return intervals.length === 1 && repeatCount === 1;
}

/** Plain stages and groups are numbered separately. */
export function getGroupTitle(t: TFunction, groups: GroupValues[], group: GroupValues): string {
  const titleKey = isPlainStage(group) ? 'templates.stages.stage' : 'templates.stages.group';
  const groupsOfKind = groups.filter((other) => isPlainStage(other) === isPlainStage(group));
  return t(titleKey, { number: groupsOfKind.indexOf(group) + 1 });
}

/** The role's name, numbered if several intervals of the group have that role. */
export function getIntervalTitle(
  t: TFunction,
  intervals: IntervalValues[],
  interval: IntervalValues,
): string {
  const roleName = t(`workout.segmentKinds.${interval.role}`);
  const intervalsWithRole = intervals.filter(({ role }) => role === interval.role);
  if (intervalsWithRole.length === 1) return roleName;
  return `${roleName} ${intervalsWithRole.indexOf(interval) + 1}`;
}
