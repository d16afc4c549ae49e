import { Alert } from 'react-native';
import type { Dialogs } from './dialogs.types';

export const dialogs = {
  confirm: ({ title, message, yes, no = 'Cancel' }) =>
    new Promise<boolean>((resolve) =>
      Alert.alert(
        title,
        message,
        [
          { text: no, style: 'cancel', onPress: () => resolve(false) },
          { text: yes, style: 'destructive', onPress: () => resolve(true) },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      ),
    ),
} satisfies Dialogs;
