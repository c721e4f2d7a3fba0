import type { PictureName } from './pictures/sample-pictures';
import { BISCUIT_ID, MARGARET_ID } from './sample-loved-ones';

export interface SampleMemory {
  picture?: PictureName;
  durationSec?: number;
  text?: string;
  caption?: string;
}

export interface SampleCollection {
  lovedOneId: string;
  /** Without a title, the memories are on the loved one's page. */
  albumTitle?: string;
  /** Newest first. */
  memories: SampleMemory[];
}

export const SAMPLE_COLLECTIONS: SampleCollection[] = [
  {
    lovedOneId: MARGARET_ID,
    memories: [
      { durationSec: 42, caption: 'Her birthday voicemail' },
      { text: 'Put the kettle on first. Then we’ll see how bad it is.' },
      { picture: 'tea', caption: 'The blue cup nobody else was allowed to use' },
      { picture: 'cosmos', caption: 'They came up again on their own' },
      {
        text: 'She read the last page of every book first. She said it wasn’t cheating, it was checking that everyone got home. Then she would go back to the start and worry about them anyway.',
        caption: 'How she read',
      },
      { picture: 'autumn', caption: 'Our last walk up the ridge' },
    ],
  },
  {
    lovedOneId: MARGARET_ID,
    albumTitle: 'The garden',
    memories: [
      { picture: 'daisies', caption: 'She refused to mow this corner' },
      { picture: 'cosmos' },
      { picture: 'asters', caption: 'Late September' },
      { text: 'A weed is only a plant I haven’t been introduced to.' },
      { picture: 'valley', caption: 'From the back gate' },
      { picture: 'lemons' },
      { durationSec: 12, caption: 'The wind chimes by the shed' },
    ],
  },
  {
    lovedOneId: MARGARET_ID,
    albumTitle: 'By the sea',
    memories: [
      { picture: 'sunset', caption: 'The evening we missed the ferry' },
      { picture: 'harbor' },
      { picture: 'dawn' },
      { text: 'It’s lovely once you’re in.', caption: 'It never was' },
    ],
  },
  {
    lovedOneId: MARGARET_ID,
    albumTitle: 'Sundays',
    memories: [
      { picture: 'lemons', caption: 'For the cake' },
      { picture: 'coffee' },
      { text: 'Three lemons, not two. The book is wrong.' },
    ],
  },
  {
    lovedOneId: BISCUIT_ID,
    memories: [
      { picture: 'valley', caption: 'His field' },
      { text: 'He brought every visitor one shoe, and never the same one twice.' },
    ],
  },
];
