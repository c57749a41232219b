import { isSystemPath, removeWrappers, splitFileName, splitPath } from './paths.js';

const isTakeoutIndex = ({ segments, extension }) =>
  extension === 'html' && segments.at(-2) === 'Takeout';

/** @type {(entry: object) => boolean} Whether it is named like a numbered archive of Takeout. */
export const isTakeoutPart = ({ fileName }) => /^takeout-.+-\d{3}\b.*\.zip$/i.test(fileName);

// Such a file may only repeat what Keep's JSON files hold.
const canBeKeepCompanion = ({ extension, fileName }) =>
  extension === 'html' || fileName === 'Labels.txt';

/** @type {(entry: object) => string[]} The paths of the companions of a Keep note's JSON file. */
export const listKeepCompanions = ({ path, fileName }) => [
  path.replace(/\.json$/i, '.html'),
  `${path.slice(0, -fileName.length)}Labels.txt`,
];

/**
 * Lists the files of a choice or an archive in reading order, without those of the system.
 * @param {import('../importTypes.js').ImportFile[]} files
 * @param {{path: string, directories: string[]} | null} archive The entry that holds them.
 * @param {import('../importTypes.js').Pause} pause
 * @returns {Promise<{file: object, segments: string[], path: string, fileName: string,
 *   extension: string, directories: string[]}[]>}
 */
export async function listEntries(files, archive, pause) {
  const isOnlyChoice = !archive && files.length === 1;
  const entries = [];
  for (const file of files) {
    await pause();
    const segments = splitPath(file.name);
    const fileName = segments.at(-1) ?? 'Untitled';
    const path = [...(archive ? [archive.path] : []), ...segments].join('/');
    const entry = { file, segments, path, fileName, extension: splitFileName(fileName).extension };
    if (isOnlyChoice || !(isSystemPath(segments) || isTakeoutIndex(entry))) entries.push(entry);
  }
  const hasWrapper =
    archive !== null && entries.every(({ segments }) => segments[0] === entries[0].segments[0]);
  for (const entry of entries) {
    await pause();
    const directories = removeWrappers(entry.segments.slice(0, -1), hasWrapper);
    entry.directories = [...(archive?.directories ?? []), ...directories];
  }
  return [
    ...entries.filter((entry) => !canBeKeepCompanion(entry)),
    ...entries.filter(canBeKeepCompanion),
  ];
}
