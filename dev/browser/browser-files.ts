import type { Files, PickedFile, RecoveryDirectory } from '@/services/files';
import type { KeyValueStorage } from '@/services/storage';

import { FakeFiles } from '../fakes/fake-files';

/** Outside the app's key namespace, so the repository ignores these values. */
const RECOVERY_KEY_PREFIX = 'recovery-file:';

interface FileControls {
  getLastSharedFile(): { fileName: string; content: string } | null;
  keepShareSheetOpen(): void;
  setFileWriteFailing(isFailing: boolean): void;
}

function openFileChooser(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.item(0) ?? null;
      resolve(
        file && {
          byteCount: file.size,
          readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        },
      );
    };
    input.click();
  });
}

function createRecoveryDirectory(storage: KeyValueStorage): RecoveryDirectory {
  const directory: RecoveryDirectory = {
    listFiles: async () =>
      (await storage.getAllKeys())
        .filter((key) => key.startsWith(RECOVERY_KEY_PREFIX))
        .map((key) => key.slice(RECOVERY_KEY_PREFIX.length)),
    async readFile(fileName) {
      const content = await storage.getItem(RECOVERY_KEY_PREFIX + fileName);
      if (content === null) throw new Error(`Recovery file ${fileName} does not exist`);
      return content;
    },
    writeFile: (fileName, content) => storage.multiSet([[RECOVERY_KEY_PREFIX + fileName, content]]),
    async renameFile(fileName, newFileName) {
      await directory.writeFile(newFileName, await directory.readFile(fileName));
      await directory.deleteFile(fileName);
    },
    deleteFile: (fileName) => storage.multiRemove([RECOVERY_KEY_PREFIX + fileName]),
  };
  return directory;
}

export function createBrowserFiles(storage: KeyValueStorage): {
  files: Files;
  controls: FileControls;
} {
  const fakeFiles = new FakeFiles();
  return {
    files: {
      shareFile: (file) => fakeFiles.shareFile(file),
      pickFile: openFileChooser,
      recoveryDirectory: createRecoveryDirectory(storage),
    },
    controls: {
      getLastSharedFile() {
        const file = fakeFiles.sharedFiles.at(-1);
        return file ? { fileName: file.fileName, content: file.content } : null;
      },
      keepShareSheetOpen() {
        fakeFiles.shareSheetDismissal = new Promise(() => undefined);
      },
      setFileWriteFailing(isFailing) {
        fakeFiles.isWriteFailing = isFailing;
      },
    },
  };
}
