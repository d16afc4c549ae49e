export interface PickedFile {
  name: string;
  size: number;
  bytes(): Promise<Uint8Array>;
  text(): Promise<string>;
}

export interface OutgoingFile {
  /** From `fileName`, since `/` and brackets break a path. */
  name: string;
  type: string;
  content: string | Uint8Array | { base64: string };
}

export interface Files {
  /** Lets the user choose a file, which exists only while `read` runs. Null if they cancel. */
  pick<Result>(read: (file: PickedFile) => Promise<Result>): Promise<Result | null>;
  /** Opens the share sheet. It resolves alike whether the user sends the file or cancels. */
  share(file: OutgoingFile): Promise<void>;
  /** Deletes a copy that a picker made. It never throws: the next sweep tries again. */
  discard(uri: string): void;
  /**
   * Removes what the pickers left, and day-old exports. Newer exports may still be wanted by the
   * app that received them. It never throws.
   */
  sweep(): void;
}
