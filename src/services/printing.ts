import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { newExport } from './cache';
import { errorCode } from './errorCode';
import type { Printing } from './printing.types';

/** The default page is US Letter, and Android would scale the text by the phone's font size. */
async function renderA4(html: string, name: string): Promise<string> {
  const { uri } = await printToFileAsync({ html, width: 595, height: 842, textZoom: 100 });
  const named = newExport(name);
  await new File(uri).move(named);
  return named.uri;
}

export const printing = {
  async print(html: string, name: string): Promise<boolean> {
    // Android's dialog ignores a page size given with HTML, and reads this file after resolving.
    const uri = await renderA4(html, name);
    try {
      await printAsync({ uri });
      return true;
    } catch (error) {
      if (errorCode(error) === 'ERR_PRINT_INCOMPLETE') return false;
      throw error;
    }
  },

  async savePdf(html: string, name: string): Promise<boolean> {
    const uri = await renderA4(html, name);
    await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: name });
    return true;
  },
} satisfies Printing;
