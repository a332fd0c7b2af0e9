import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';

import type { ExportFormat } from '@/lib/export-file';

import type { Files, RecoveryDirectory } from '../files';

const SHARING_OPTIONS: Record<ExportFormat, SharingOptions> = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};
const TEMPORARY_FILE_NAME = 'incomplete.tmp';

function writeText(file: File, text: string): void {
  file.create({ intermediates: true, overwrite: true });
  // Bytes, so that no conversion to a native string can drop a leading byte order mark.
  file.write(new TextEncoder().encode(text));
}

function createRecoveryDirectory(): RecoveryDirectory {
  const getDirectory = (): Directory => new Directory(Paths.document, 'recovery');
  const getFile = (fileName: string): File => new File(getDirectory(), fileName);
  const renameFile = async (fileName: string, newFileName: string): Promise<void> =>
    getFile(fileName).move(getFile(newFileName), { overwrite: true });

  return {
    async listFiles() {
      const directory = getDirectory();
      return directory.exists ? directory.list().map(({ name }) => name) : [];
    },
    readFile: async (fileName) => getFile(fileName).text(),
    async writeFile(fileName, content) {
      // `File.write` is not atomic.
      writeText(getFile(TEMPORARY_FILE_NAME), content);
      await renameFile(TEMPORARY_FILE_NAME, fileName);
    },
    renameFile,
    deleteFile: async (fileName) => getFile(fileName).delete(),
  };
}

export function createDeviceFiles(): Files {
  return {
    async shareFile({ fileName, content, format }) {
      const file = new File(Paths.cache, fileName);
      writeText(file, content);
      await shareAsync(file.uri, { ...SHARING_OPTIONS[format], dialogTitle: fileName });
    },

    async pickFile() {
      // Document providers give CSV files many MIME types, and a filter would disable some of them.
      const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
      return file && { byteCount: file.size, readBytes: () => file.bytes() };
    },

    recoveryDirectory: createRecoveryDirectory(),
  };
}
