import type { Printing } from './printing.types';

const FRAME_ID = 'printed-page';

/** The browser's print dialog also saves a PDF, which it names after the page's title. */
function print(html: string, name: string): Promise<boolean> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.title = name;
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  frame.srcdoc = html;
  return new Promise((resolve) => {
    frame.onload = () => {
      if (frame.contentDocument) frame.contentDocument.title = name.replace(/\.pdf$/, '');
      frame.contentWindow?.print();
      resolve(true);
    };
    document.body.append(frame);
  });
}

export const printing = { print, savePdf: print } satisfies Printing;
