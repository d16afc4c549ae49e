/** What went wrong, as the user is told it. */
export interface Fault {
  headline: string;
  detail: string;
}

/** An error for the user: a fixed headline as the message, and a line that names the cause. */
export class Refusal extends Error {
  readonly detail: string;

  constructor(headline: string, detail: string) {
    super(headline);
    this.detail = detail;
  }
}

export function causeOf(error: unknown): string {
  if (error instanceof Refusal) return error.detail;
  const { message = error } = Object(error) as { message?: unknown };
  return typeof message === 'string' ? message : 'The phone gave no reason.';
}
