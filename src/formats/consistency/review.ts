import type { Review } from '../../types';

export function reviewFault({
  scores,
  skills,
  skillKeys,
  comparison,
  confirmed = [],
}: Review): string | null {
  const isListed = (bySkill: object = {}): boolean =>
    Object.keys(bySkill).every((skill) => skills.includes(skill));
  if (!Object.values(scores).every(isListed)) return 'scores a skill that it does not list';
  if (!isListed(skillKeys) || !isListed(comparison?.bySkill))
    return 'compares a skill that it does not list';
  return [...confirmed, ...Object.keys(comparison?.byPlayer ?? {})].every((id) =>
    Object.hasOwn(scores, id),
  )
    ? null
    : 'names a player whom it does not score';
}
