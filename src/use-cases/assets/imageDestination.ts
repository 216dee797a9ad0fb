import * as z from 'zod/mini';

import type { DeviceStateEntry } from '@/database/deviceState';
import { NOTE_SIDES, type NoteSide } from '@/domain/notes/note';
import type { NoteKey } from '@/domain/notes/noteEdit';

export interface ImageDestination {
  noteKey: NoteKey;
  side: NoteSide;
}

interface ImageRequest extends ImageDestination {
  /** Still true at launch if the app ended before the camera returned. */
  isCameraOpen?: boolean;
}

/** What the latest picker was opened for. It is stored because the picker can outlive the process. */
export const LATEST_IMAGE_DESTINATION: DeviceStateEntry<ImageRequest | null> = {
  key: 'latestPictureDestination',
  schema: z.object({
    noteKey: z.object({ moduleId: z.string(), weekId: z.string() }),
    side: z.enum(NOTE_SIDES),
    isCameraOpen: z.optional(z.boolean()),
  }),
  defaultValue: null,
};
