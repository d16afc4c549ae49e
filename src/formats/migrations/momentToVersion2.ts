import * as v from 'valibot';
import { momentSchema } from '../../types';

/**
 * Version 1 took any time that `Date` could parse, such as 31 June, which no screen could then
 * spell. It becomes the time that `Date` makes of it.
 */
export function momentToVersion2(moment: unknown): unknown {
  if (typeof moment !== 'string' || !/^\d{4}-\d\d-\d\d/.test(moment)) return moment;
  return v.is(momentSchema, moment) ? moment : (new Date(moment).toJSON() ?? moment);
}
