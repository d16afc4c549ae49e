export interface Printing {
  /** Opens the system print dialog on an A4 page. Cancelling is no error. */
  print(html: string, name: string): Promise<void>;
  savePdf(html: string, name: string): Promise<void>;
}
