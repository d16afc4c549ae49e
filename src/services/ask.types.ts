export interface Question {
  title: string;
  message: string;
  /** The word on the button that goes ahead. */
  yes: string;
  no?: string;
  /** The words on a third button, for a gentler way to the same end. */
  alternative?: string;
}

export type Answer = 'yes' | 'no' | 'alternative';

/** Shows a question that blocks the screen. Dismissing it is a no. */
export type Ask = (question: Question) => Promise<Answer>;

/** The buttons, in the order that Android draws them. iOS moves the no to its own place. */
export const buttonsOf = ({ yes, no = 'Cancel', alternative }: Question): [Answer, string][] =>
  alternative === undefined
    ? [
        ['no', no],
        ['yes', yes],
      ]
    : [
        ['no', no],
        ['alternative', alternative],
        ['yes', yes],
      ];
