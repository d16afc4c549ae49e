import { pressCounts } from '../utils';
import { buttonsOf, type Answer, type Ask } from './ask.types';

function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  css: string,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const made = document.createElement(tag);
  made.style.cssText = css;
  made.append(...children);
  return made;
}

/** The browser's own modal dialog, standing where the phone shows a system alert. */
export const ask = ((question) =>
  new Promise<Answer>((resolve) => {
    let given: Answer = 'no';
    const buttons = buttonsOf(question).map(([answer, label]) => {
      const button = element(
        'button',
        `min-height:48px;padding:0 16px;border:0;background:none;font:inherit;font-weight:600;color:${answer === 'yes' ? 'firebrick' : 'inherit'}`,
        label,
      );
      button.onclick = ({ pageX: x, pageY: y, timeStamp: time }) => {
        // A system alert takes no touch while it arrives or leaves. A keyboard presses at no place.
        const bounds = button.getBoundingClientRect();
        if (x && y && !pressCounts({ time, x, y, control: button, meaning: label, bounds })) return;
        given = answer;
        dialog.close();
      };
      return button;
    });
    const dialog = element(
      'dialog',
      'box-sizing:border-box;width:340px;padding:20px 20px 8px;border:0;border-radius:20px;box-shadow:0 0 0 100vmax #0006;font:16px/1.35 system-ui,sans-serif;overflow-wrap:anywhere',
      element('h2', 'margin:0;font-size:20px', question.title),
      element('p', 'white-space:pre-line', question.message),
      element('div', 'display:flex;flex-wrap:wrap;justify-content:end', ...buttons),
    );
    dialog.role = 'alertdialog';
    dialog.ariaLabel = question.title;
    dialog.onclose = () => {
      dialog.remove();
      resolve(given);
    };
    document.body.append(dialog);
    dialog.showModal();
  })) satisfies Ask;
