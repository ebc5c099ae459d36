export type PickedFile = {
  name: string;
  /** Known before the content is read, so that a huge file is refused unread. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
};

export type ExportedFile = {
  name: string;
  mimeType: "application/json" | "text/calendar";
  text: string;
};

export type FileExchange = {
  /** Resolves to an empty list when the user cancels the picker. */
  pickFiles(): Promise<PickedFile[]>;
  shareFile(file: ExportedFile): Promise<void>;
};
