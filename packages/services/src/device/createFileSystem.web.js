import { getDocumentAsync } from 'expo-document-picker';
import { throwFileError } from './throwFileError.js';

/**
 * Creates the adapter for the browser's file input.
 * @returns {import('./createFileSystem.js').FileSystem}
 */
export function createFileSystem() {
  return {
    async pickFile({ mimeTypes, extensions }) {
      // `type` becomes the input's `accept` attribute, where an extension needs its leading dot.
      const type = [...mimeTypes, ...extensions.map((extension) => extension.replace(/^\.?/, '.'))];
      const { canceled, assets } = await getDocumentAsync({ type, base64: false });
      if (canceled || assets.length === 0) return null;
      const [{ file, uri }] = assets;
      URL.revokeObjectURL(uri);
      return {
        name: file.name,
        byteCount: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer().catch(throwFileError)),
      };
    },
  };
}
