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
  /** Removes day-old exports. Newer ones may still be wanted by the app that received them. */
  sweep(): void;
}
