import { LIMITS } from '@daysheaf/config';
import { addNoteImage, readNoteImage, restoreNoteImage } from '@daysheaf/store/notes';
import { showToast } from '@daysheaf/ui';
import { describeFailure } from '../../../shared/describeFailure.js';

const MESSAGES_BY_REASON = {
  imageTooLarge: `That image is over ${LIMITS.noteImageSourceBytes / 1_000_000} MB. Choose a smaller one.`,
  imageUnreadable: 'That isn’t an image Daysheaf can open. Try a JPEG, PNG or WebP file.',
  cameraDenied: 'To take a photo, allow Daysheaf to use the camera in your device’s Settings.',
  cameraUnavailable: 'The camera couldn’t be opened. Choose a photo from your library instead.',
};
const FULL_NOTE_MESSAGE = `A note can have up to ${LIMITS.noteImageCount} images.`;

/** The images of one open editor. `useNoteImages` documents its functions. */
export class EditorImages {
  #noteId;
  #dispatch;
  #services;
  #options = {};
  #offeredKeyIds = new Set();
  #otherKey = null;
  // While a note does not name an image, it can be deleted or encrypted. Undo restores it from here.
  #dataUrlsById = new Map();

  /** @param {{noteId: string, dispatch: Function, services: object}} options */
  constructor({ noteId, dispatch, services }) {
    this.#noteId = noteId;
    this.#dispatch = dispatch;
    this.#services = services;
  }

  /** @param {{note?: object, key?: object, requestNoteKey?: Function}} options */
  update(options) {
    const { note, key } = options;
    const newIds = note?.imageIds?.filter((imageId) => !this.#isNamed(imageId)) ?? [];
    this.#options = options;
    if (note?.locked && !key) {
      this.#dataUrlsById.clear();
      this.#otherKey = null;
    }
    for (const imageId of newIds.filter((id) => this.#dataUrlsById.has(id))) {
      this.#dispatch(restoreNoteImage(imageId, this.#dataUrlsById.get(imageId))).catch((error) =>
        this.#reportFailure(error),
      );
    }
  }

  storeImage = (source) => this.#addImage(() => this.#services.images.scaleImage(source));

  pickImage = (source) => this.#addImage(() => this.#services.images.pickImage(source));

  loadImage = async (imageId) => {
    const dataUrl = this.#dataUrlsById.get(imageId) ?? (await this.#readImage(imageId));
    this.#dataUrlsById.set(imageId, dataUrl);
    return dataUrl;
  };

  #isNamed(imageId) {
    return this.#options.note?.imageIds?.includes(imageId);
  }

  // An image that the note does not name yet is being pasted, so the user expects a prompt.
  async #readImage(imageId) {
    try {
      return await this.#dispatch(readNoteImage(imageId, this.#options.key));
    } catch (error) {
      const { keyId } = error.details ?? {};
      if (error.reason !== 'keyRequired' || !this.#options.requestNoteKey) throw error;
      if (this.#otherKey?.id !== keyId) {
        if (this.#isNamed(imageId)) this.#offerUnlock(imageId, keyId);
        else await this.#requestOtherKey(keyId);
      }
      if (this.#otherKey?.id !== keyId) throw error;
      return this.#dispatch(readNoteImage(imageId, this.#otherKey));
    }
  }

  async #requestOtherKey(keyId) {
    const promptMessage = 'Unlock an image from a locked note';
    this.#otherKey = await this.#options.requestNoteKey({ keyId, promptMessage });
  }

  #offerUnlock(imageId, keyId) {
    if (this.#offeredKeyIds.has(keyId)) return;
    this.#offeredKeyIds.add(keyId);
    const unlockImage = async () => {
      await this.#requestOtherKey(keyId);
      if (this.#otherKey) await this.loadImage(imageId);
    };
    showToast({
      message: 'An image here comes from a locked note.',
      action: {
        label: 'Unlock',
        onPress: () => unlockImage().catch((error) => this.#reportFailure(error)),
      },
    });
  }

  async #addImage(readContent) {
    const { note, key } = this.#options;
    if (note?.imageIds?.length >= LIMITS.noteImageCount) {
      showToast({ message: FULL_NOTE_MESSAGE, isError: true });
      return null;
    }
    try {
      const content = await readContent();
      if (content === null) return null;
      const image = await this.#dispatch(addNoteImage({ noteId: this.#noteId, content, key }));
      this.#dataUrlsById.set(image.imageId, image.dataUrl);
      return image.imageId;
    } catch (error) {
      this.#reportFailure(error);
      return null;
    }
  }

  #reportFailure(error) {
    this.#services.logger.warn('noteImages.actionFailed', error);
    const message = MESSAGES_BY_REASON[error.reason] ?? describeFailure(error);
    showToast({ message, isError: true });
  }
}
