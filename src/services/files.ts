import type { ExportFile } from '@/lib/export-file';

export interface PickedFile {
  /** Known without reading the file. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

/** Text files in the app's document directory. Every method rejects if the operation fails. */
export interface RecoveryDirectory {
  listFiles(): Promise<string[]>;
  readFile(fileName: string): Promise<string>;
  /** `fileName` appears only once all of `content` is written. */
  writeFile(fileName: string, content: string): Promise<void>;
  renameFile(fileName: string, newFileName: string): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
}

export interface Files {
  /**
   * Writes `file` and opens the share sheet. Resolves when the sheet closes, also if the user
   * cancelled. Rejects without opening the sheet if the write fails.
   */
  shareFile(file: ExportFile): Promise<void>;
  /** Opens the system's file picker. Resolves to `null` if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  recoveryDirectory: RecoveryDirectory;
}
