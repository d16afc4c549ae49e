import { toPng } from 'html-to-image';
import { PNG_URI_PREFIX } from '../types';
import { SHARPNESS, type Snapshot } from './snapshot.types';

/** view-shot's web build draws at the screen's own density, which is too blurred to share. */
export const snapshot = {
  take: async (view) => {
    const uri = await toPng(view as unknown as HTMLElement, { pixelRatio: SHARPNESS });
    return uri.slice(PNG_URI_PREFIX.length);
  },
} satisfies Snapshot;
