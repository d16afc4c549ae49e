import type * as Print from 'expo-print';
import type * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';
import type * as ViewShot from 'react-native-view-shot';
import { CREST } from '../builders';
import { contentsOf, leaveInCache } from './fileSystem';
import { coded, phone } from './phone';

export const sharing = {
  async shareAsync(uri, { mimeType } = {}) {
    if (phone.isSharing) throw coded('ERR_SHARING_IN_PROGRESS');
    if (phone.shareFails) throw coded('ERR_SHARING_FAILED');
    phone.shared.push({ name: uri.split('/').at(-1)!, bytes: contentsOf(uri), mimeType });
    phone.isSharing = true;
    await Promise.resolve();
    phone.isSharing = false;
  },
} satisfies Pick<typeof Sharing, 'shareAsync'>;

export const print = {
  async printToFileAsync(page = {}) {
    phone.pages.push(page);
    return { uri: leaveInCache('Print', 'pdf', Buffer.from('%PDF-1.4')), numberOfPages: 1 };
  },
  async printAsync({ uri, html }) {
    if (html || !uri) throw new Error('HTML would print on US Letter');
    contentsOf(uri);
    if (phone.printOutcome === 'failed') throw coded('ERR_PRINTING_JOB_FAILED');
    if (phone.printOutcome === 'printed') phone.printed.push(uri);
    else if (Platform.OS === 'ios') throw coded('ERR_PRINT_INCOMPLETE');
  },
} satisfies Pick<typeof Print, 'printToFileAsync' | 'printAsync'>;

export const viewShot = {
  async captureRef(view, { result, width, height } = {}) {
    const { props } = view as { props: { collapsable?: boolean } };
    if (props.collapsable !== false) throw new Error('The view was flattened');
    if (result !== 'base64') throw new Error('iOS gives a path with no file://');
    if (!width || !height) throw new Error('The view has no size');
    phone.captures.push({ width, height });
    return CREST.split(',')[1]!;
  },
} satisfies Pick<typeof ViewShot, 'captureRef'>;
