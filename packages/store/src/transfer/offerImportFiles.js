/**
 * Hands picked files to the Import screen, which starts reading them when it is next focused. This
 * lets another screen start an import without loading its code.
 * @param {{name: string, byteCount: number, readBytes: Function}[]} files
 * @returns {Function} A thunk.
 */
export function offerImportFiles(files) {
  return (dispatch, getState, { runtime }) => {
    runtime.offeredImport = { replica: runtime.replica, files };
  };
}
