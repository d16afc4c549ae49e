import { Platform } from 'react-native';
import { CREST } from '../builders';
import { CACHE, disk } from './fileSystem';
import { FakeStorage } from './storage';

export const storage = new FakeStorage();

type Size = { width?: number; height?: number };

const fresh = () => ({
  /** What the user will choose in the next picker. Null cancels. */
  nextFile: null as { name: string; bytes: Buffer } | null,
  nextPhoto: null as { width: number; height: number } | 'refused' | null,
  printOutcome: 'printed' as 'printed' | 'cancelled' | 'failed',
  shared: [] as { name: string; bytes: Buffer; mimeType?: string }[],
  printed: [] as string[],
  pages: [] as { html: string; width?: number; height?: number; textZoom?: number }[],
  captures: [] as Size[],
  savedImages: [] as (Size & { format?: string })[],
  isSharing: false,
});

/** What the system dialogs were asked to do, and how they will answer. */
export const phone = fresh();

export function resetPhone() {
  Object.assign(phone, fresh());
  Object.assign(storage, { values: new Map(), calls: [], fails: () => false });
  disk.files.clear();
  disk.folders.clear();
}

const coded = (code: string) => Object.assign(new Error(code), { code });

function mustExist(uri: string) {
  if (!disk.files.has(uri)) throw new Error(`No such file: ${uri}`);
  return disk.files.get(uri)!;
}

export const sharing = {
  async shareAsync(uri: string, { mimeType }: { mimeType?: string } = {}) {
    if (phone.isSharing) throw coded('ERR_SHARING_IN_PROGRESS');
    phone.shared.push({ name: uri.split('/').at(-1)!, bytes: mustExist(uri), mimeType });
    phone.isSharing = true;
    await Promise.resolve();
    phone.isSharing = false;
  },
};

export const print = {
  async printToFileAsync(page: (typeof phone.pages)[number]) {
    const uri = `${CACHE}/print-${phone.pages.push(page)}.pdf`;
    disk.files.set(uri, Buffer.from('%PDF-1.4'));
    return { uri, numberOfPages: 1 };
  },
  async printAsync({ uri, html }: { uri: string; html?: string }) {
    if (html) throw new Error('HTML would print on US Letter');
    mustExist(uri);
    if (phone.printOutcome === 'failed') throw coded('ERR_PRINTING_JOB_FAILED');
    if (phone.printOutcome === 'printed') phone.printed.push(uri);
    else if (Platform.OS === 'ios') throw coded('ERR_PRINT_INCOMPLETE');
  },
};

export const documentPicker = {
  async getDocumentAsync({ type }: { type: string }) {
    if (!phone.nextFile || type !== '*/*') return { canceled: true, assets: null };
    const uri = `${CACHE}/picked`;
    disk.files.set(uri, phone.nextFile.bytes);
    return { canceled: false, assets: [{ uri, name: phone.nextFile.name, size: 0 }] };
  },
};

export const imagePicker = {
  async launchImageLibraryAsync() {
    if (phone.nextPhoto === 'refused') throw coded('ERR_USER_REJECTED_PERMISSIONS');
    return phone.nextPhoto
      ? { canceled: false, assets: [{ uri: `${CACHE}/photo` }] }
      : { canceled: true, assets: null };
  },
};

const manipulation = (size: Required<Size>) => ({
  resize: ({ width, height }: Size) =>
    manipulation({
      width: width ?? Math.round((size.width * height!) / size.height),
      height: height ?? Math.round((size.height * width!) / size.width),
    }),
  renderAsync: async () => ({
    ...size,
    async saveAsync({ format = 'jpeg', base64 = false }) {
      phone.savedImages.push({ ...size, format });
      return { uri: `${CACHE}/crest`, base64: base64 ? CREST.split(',')[1] : undefined };
    },
  }),
});

export const imageManipulator = {
  SaveFormat: { PNG: 'png', JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => manipulation(phone.nextPhoto as Required<Size>) },
};

export const viewShot = {
  async captureRef(
    view: { props: { collapsable?: boolean } },
    { result, width, height }: Size & { result?: string },
  ) {
    if (view.props.collapsable !== false) throw new Error('The view was flattened');
    if (result !== 'base64') throw new Error('iOS gives a path with no file://');
    if (!width || !height) throw new Error('The view has no size');
    phone.captures.push({ width, height });
    return CREST.split(',')[1];
  },
};

/** The inline picker is for iOS only. Android opens a dialog. */
export const datePicker = {
  __esModule: true,
  default: Platform.OS === 'ios' ? 'DateTimePicker' : undefined,
  DateTimePickerAndroid: { open: jest.fn() },
};
