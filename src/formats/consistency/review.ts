import type { Review } from '../../types';

export const reviewFault = ({ scores, skills }: Review): string | null =>
  Object.values(scores).some((row) => Object.keys(row).some((skill) => !skills.includes(skill)))
    ? 'scores a skill that it does not list'
    : null;
