/**
 * @typedef {object} ImportFile
 * @property {string} name A file name or a relative path.
 * @property {number} byteCount
 * @property {() => Promise<Uint8Array>} readBytes
 * @property {(start: number, end: number) => Promise<Uint8Array>} [readRange] Lets a backup exceed
 *   the size limit.
 */

/**
 * Yields to the event loop when the time slice is used, and throws after a cancellation.
 * @typedef {() => Promise<void> | undefined} Pause
 */

/** @typedef {{title: string, explanation: string}} Remark A line of the summary, for the user. */

/**
 * @typedef {object} ImportSource One chosen file or archive entry, which is not empty.
 * @property {string} path In NFC, with the names of the archives around it.
 * @property {string} fileName The last segment of `path`.
 * @property {string} name `fileName` without its extension and a download's ` (1)`.
 * @property {string} extension In lower case, without the dot.
 * @property {string[]} directories Without the wrapper directories of an archive or of Takeout.
 * @property {Uint8Array} bytes
 * @property {string} head The text of the first 64 kB, for `detect`. It never throws.
 * @property {string} text Without a byte-order mark. Decoded on first use, which throws
 *   `invalidFile` if `bytes` is not valid text.
 */

/**
 * @typedef {object} ImportReader
 * @property {string} id
 * @property {string} label The format's name, for the user.
 * @property {boolean} [isFallback] Whether it accepts any text. It is not offered a file that has
 *   the extension or the first characters of a structured format.
 * @property {(source: ImportSource) => boolean} detect Also true for a damaged file of the format.
 * @property {(source: ImportSource, context: ImportContext) =>
 *   Promise<{id: string, label: string} | void>} read Refuses the file by throwing `createFileError`,
 *   which discards all that it added. It can name the file's format more exactly than `id` does.
 */

/**
 * @typedef {object} ImportedTask Values as in docs/task-records.md, but of any length or depth.
 * @property {string} [key] The source's id, which `parentKey` refers to within the file. One of at
 *   least 16 characters that is unique in the file also identifies the task in later imports.
 * @property {string} [parentKey] The parent can come later in the file.
 * @property {string} [listName] Empty or "Inbox" means no list.
 * @property {string} title
 * @property {string} [notes]
 * @property {0 | 1 | 2 | 3} [priority]
 * @property {string | null} [dueAt]
 * @property {boolean} [isDueInferred] Whether `dueAt` depends on the day of the import.
 * @property {object | null} [repeat] From `createTaskRepeat`.
 * @property {boolean} [done]
 * @property {number | null} [doneAt]
 * @property {string[]} [tags]
 * @property {number | null} [durationMinutes]
 * @property {number | null} [reminderMinutes] Omitted, a task notifies at its due time.
 * @property {string | null} [reminderTime]
 * @property {number} [createdAt]
 */

/**
 * @typedef {object} ImportedNote
 * @property {string} [key] Tells it from a note with the same text. It must survive a renaming, so
 *   it is an id or a time of creation, never a path.
 * @property {string[]} folderPath
 * @property {string} title
 * @property {boolean} [isNamedByFile] Whether `title` is only the file's name.
 * @property {object} document Tiptap JSON. The `src` of an image node is a key of `images`.
 * @property {Map<string, {name: string, contentType: string, readBytes: Function}>} [images]
 * @property {boolean} [pinned]
 * @property {number} [createdAt]
 * @property {number} [editedAt]
 */

/** @typedef {import('../icalendar/planCalendars.js').CalendarContent} ImportedCalendar */

/** @typedef {{text: string, dayFirstDate: string, monthFirstDate: string}} DateQuestion */

/**
 * @typedef {object} ImportContext
 * @property {number} nowMs
 * @property {string} timeZone
 * @property {string} languageTag
 * @property {'dayFirst' | 'monthFirst' | null} dateOrder The user's answer.
 * @property {Pause} pause
 * @property {(task: ImportedTask) => void} addTask Like the next two, throws past the record limit.
 * @property {(note: ImportedNote) => void} addNote
 * @property {(calendar: ImportedCalendar) => void} addCalendar
 * @property {(title: string, explanation: string) => void} skip An item is left out.
 * @property {(title: string, explanation: string) => void} omit An item loses a part.
 * @property {(title: string, explanation: string) => void} infer A value is not stated in full.
 * @property {(question: DateQuestion) => void} askDateOrder
 * @property {(relativePath: string) => ImportFile | null} findFile Finds an attachment beside the
 *   source, else anywhere by its file name, ignoring case and percent-encoding. The summary then
 *   leaves it to the reader to name that file.
 */

/**
 * @typedef {object} ImportContent
 * @property {{
 *   readerId: string,
 *   formatId: string,
 *   label: string,
 *   name: string,
 *   tasks: ImportedTask[],
 *   notes: ImportedNote[],
 *   calendars: ImportedCalendar[],
 * }[]} files Each file that was read.
 * @property {number} nowMs
 * @property {(DateQuestion & {fileName: string}) | null} dateQuestion
 * @property {Remark[]} inferences
 * @property {Remark[]} omissions
 * @property {Remark[]} skipped
 * @property {object} [backup] For a Daysheaf backup, which leaves only `dateQuestion` set.
 */

/**
 * @typedef {Record<'tasks' | 'notes' | 'events' | 'lists' | 'folders' | 'calendars' | 'images' | 'others',
 *   number>} ImportCounts
 */

/**
 * @typedef {object} ImportPlan
 * @property {{collection: string, id: string, fields: object, createdAt?: number,
 *   updatedAt?: number}[]} records Valid, with parents first. A new task or note has every field.
 * @property {{id: string, noteId: string, name: string, contentType: string,
 *   readBytes: () => Promise<Uint8Array>}[]} images `readBytes` can reject with `invalidFile`.
 * @property {{collection: string, id: string}[]} deletions
 * @property {{firstDate: string, lastDate: string | null} | null} eventDates When the files' events
 *   occur. `lastDate` is null if a series never ends.
 * @property {string[]} formats Labels.
 * @property {ImportCounts} counts What is new, or comes back after a deletion.
 * @property {ImportCounts} updatedCounts
 * @property {ImportCounts} existingCounts What is already here and stays as it is.
 * @property {Record<'tasks' | 'notes' | 'events', object[]>} samples The `fields` of the first five
 *   records of each kind.
 * @property {Remark[]} inferences
 * @property {Remark[]} omissions
 * @property {Remark[]} skipped
 */

export {};
