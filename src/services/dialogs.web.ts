import type { Dialogs } from './dialogs.types';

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
export const dialogs = {
  confirm: ({ title, message, yes, no = 'Cancel' }) =>
    new Promise<boolean>((resolve) => {
      const answer = (label: string, value: boolean): HTMLButtonElement => {
        const button = element(
          'button',
          `min-height:48px;padding:0 16px;border:0;background:none;font:inherit;font-weight:600;color:${value ? 'firebrick' : 'inherit'}`,
          label,
        );
        button.onclick = () => dialog.close(String(value));
        return button;
      };
      const dialog = element(
        'dialog',
        'box-sizing:border-box;width:340px;padding:20px 20px 8px;border:0;border-radius:20px;box-shadow:0 0 0 100vmax #0006;font:16px/1.35 system-ui,sans-serif;overflow-wrap:anywhere',
        element('h2', 'margin:0;font-size:20px', title),
        element('p', 'white-space:pre-line', message),
        element(
          'div',
          'display:flex;flex-wrap:wrap;justify-content:end',
          answer(no, false),
          answer(yes, true),
        ),
      );
      dialog.role = 'alertdialog';
      dialog.ariaLabel = title;
      dialog.onclose = () => {
        dialog.remove();
        resolve(dialog.returnValue === 'true');
      };
      document.body.append(dialog);
      dialog.showModal();
    }),
} satisfies Dialogs;
