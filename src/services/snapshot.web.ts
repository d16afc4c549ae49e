import { domToPng } from 'modern-screenshot';
import { PNG_URI_PREFIX } from '../types';
import { SHARPNESS, type Snapshot } from './snapshot.types';

/** The styles that the cards use. Copying only these is many times quicker than copying all. */
const STYLES =
  `display position top right bottom left z-index width height box-sizing margin padding
  flex flex-direction flex-wrap align-items align-self justify-content gap overflow border-width
  border-style border-color border-radius background-color color font-family font-size font-weight
  line-height text-align white-space overflow-wrap object-fit`.split(/\s+/);

/** view-shot's web build draws at the screen's own density, which is too blurred to share. */
export const snapshot = {
  take: async (view, size) => {
    const uri = await domToPng(view as unknown as HTMLElement, {
      ...size,
      scale: SHARPNESS,
      features: { copyScrollbar: false, removeAbnormalAttributes: false },
      includeStyleProperties: STYLES,
    });
    return uri.slice(PNG_URI_PREFIX.length);
  },
} satisfies Snapshot;
