import { Alert } from 'react-native';
import { buttonsOf, type Answer, type Ask } from './ask.types';

const STYLES = { no: 'cancel', alternative: 'default', yes: 'destructive' } as const;

export const ask = ((question) =>
  new Promise<Answer>((resolve) =>
    Alert.alert(
      question.title,
      question.message,
      buttonsOf(question).map(([answer, text]) => ({
        text,
        style: STYLES[answer],
        onPress: () => resolve(answer),
      })),
      { cancelable: true, onDismiss: () => resolve('no') },
    ),
  )) satisfies Ask;
