/** Each gives false only if the user is known to have cancelled, which only iOS's Print tells. */
export interface Printing {
  /** Opens the system print dialog on an A4 page. */
  print(html: string, name: string): Promise<boolean>;
  savePdf(html: string, name: string): Promise<boolean>;
}
