export interface Question {
  title: string;
  message: string;
  /** The word on the button that goes ahead. */
  yes: string;
  no?: string;
}

export interface Dialogs {
  /** Asks before something that cannot be undone. Dismissing the dialog is a no. */
  confirm(question: Question): Promise<boolean>;
}
