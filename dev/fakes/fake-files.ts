import type { ExportFile } from '@/lib/export-file';
import type { Files, PickedFile, RecoveryDirectory } from '@/services/files';

/** In-memory files, with a share sheet that records and a picker that returns `pickedFile`. */
export class FakeFiles implements Files {
  sharedFiles: ExportFile[] = [];
  /** `null` makes the picker report a cancellation. */
  pickedFile: PickedFile | null = null;
  /** Content by file name. */
  recoveryFiles = new Map<string, string>();
  isWriteFailing = false;
  /** `shareFile` resolves with this promise, as it does when the share sheet closes. */
  shareSheetDismissal = Promise.resolve();

  recoveryDirectory: RecoveryDirectory = {
    listFiles: async () => [...this.recoveryFiles.keys()],
    readFile: async (fileName) => this.getRecoveryContent(fileName),
    writeFile: async (fileName, content) => {
      this.assertWritable();
      this.recoveryFiles.set(fileName, content);
    },
    renameFile: async (fileName, newFileName) => {
      this.assertWritable();
      this.recoveryFiles.set(newFileName, this.getRecoveryContent(fileName));
      this.recoveryFiles.delete(fileName);
    },
    deleteFile: async (fileName) => {
      this.assertWritable();
      this.recoveryFiles.delete(fileName);
    },
  };

  setPickedContent(content: string | Uint8Array): void {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    this.pickedFile = { byteCount: bytes.length, readBytes: async () => bytes };
  }

  async shareFile(file: ExportFile): Promise<void> {
    this.assertWritable();
    this.sharedFiles.push(file);
    await this.shareSheetDismissal;
  }

  async pickFile(): Promise<PickedFile | null> {
    return this.pickedFile;
  }

  private assertWritable(): void {
    if (this.isWriteFailing) throw new Error('Simulated file write failure');
  }

  private getRecoveryContent(fileName: string): string {
    const content = this.recoveryFiles.get(fileName);
    if (content === undefined) throw new Error(`Recovery file ${fileName} does not exist`);
    return content;
  }
}
