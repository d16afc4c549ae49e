import { Alert } from 'react-native';
import { deleteQuestion, dialogs } from '.';

const alert = jest.spyOn(Alert, 'alert');
const question = { ...deleteQuestion('Tara'), alternative: 'Left the panel' };

test.each([
  ['Cancel', 'cancel', 'no'],
  ['Left the panel', 'default', 'alternative'],
  ['Delete', 'destructive', 'yes'],
])('%s is a %s button that answers %s', async (text, style, answer) => {
  const asked = dialogs.ask(question);
  const button = alert.mock.lastCall![2]!.find((one) => one.text === text)!;
  button.onPress!();
  expect([button.style, await asked]).toEqual([style, answer]);
});

test("Android's Back, or a tap outside the dialog, is a no", async () => {
  const agreed = dialogs.confirm(deleteQuestion('Tara'));
  const [, , buttons, options] = alert.mock.lastCall!;
  options!.onDismiss!();
  expect([buttons!.length, options!.cancelable, await agreed]).toEqual([2, true, false]);
});
