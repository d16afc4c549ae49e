import type * as DateTimePicker from '@react-native-community/datetimepicker';
import type * as DocumentPicker from 'expo-document-picker';
import type * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { leaveInCache } from './fileSystem';
import { coded, phone } from './phone';

const CANCELLED = { canceled: true, assets: null } as const;

export const documentPicker = {
  async getDocumentAsync({ type } = {}) {
    // Android greys out real files under a narrower type, so the user can only cancel.
    if (!phone.nextFile || type !== '*/*') return CANCELLED;
    const { name, bytes } = phone.nextFile;
    const uri = leaveInCache('DocumentPicker', 'bin', bytes);
    return { canceled: false, assets: [{ uri, name, size: 0, lastModified: 0 }] };
  },
} satisfies Pick<typeof DocumentPicker, 'getDocumentAsync'>;

export const imagePicker = {
  async launchImageLibraryAsync() {
    if (phone.nextPhoto === 'refused') throw coded('ERR_USER_REJECTED_PERMISSIONS');
    if (!phone.nextPhoto) return CANCELLED;
    // A fake photo's file holds its size. The picker's own figures may be 0.
    const uri = leaveInCache('ImagePicker', 'jpeg', Buffer.from(JSON.stringify(phone.nextPhoto)));
    return { canceled: false, assets: [{ uri, width: 0, height: 0 }] };
  },
} satisfies Pick<typeof ImagePicker, 'launchImageLibraryAsync'>;

/** The inline picker is for iOS only, and the dialog for Android only. */
export const datePicker = {
  __esModule: true,
  default: Platform.OS === 'ios' ? 'DateTimePicker' : undefined,
  DateTimePickerAndroid: {
    open(dialog) {
      if (Platform.OS !== 'android') throw new Error('Only Android has this dialog');
      phone.dateDialog = dialog;
    },
  } satisfies Pick<typeof DateTimePicker.DateTimePickerAndroid, 'open'>,
};
