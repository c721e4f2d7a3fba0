import type { Entry } from '@/domain/entry';
import type { TimeOfDay } from '@/domain/local-time';

import { BISCUIT_ID, MARGARET_ID } from './sample-loved-ones';

interface SampleEntry extends Partial<Pick<Entry, 'title' | 'promptId' | 'stage' | 'lovedOneId'>> {
  daysAgo: number;
  time: TimeOfDay;
  body: string;
}

/** A fictional daughter's first hundred days. */
export const SAMPLE_ENTRIES: readonly SampleEntry[] = [
  {
    daysAgo: 0,
    time: '09:32',
    title: 'Two taps of the spoon',
    promptId: 'celebrate-001',
    lovedOneId: MARGARET_ID,
    body: 'She never just stirred her tea. Two taps on the rim, every time, like she was calling a meeting to order.\n\nThis morning I did it without thinking, and then I stood in the kitchen for a while. It hurt, and I was glad of it too.',
  },
  {
    daysAgo: 2,
    time: '22:14',
    title: 'Her coat',
    stage: 'unsure',
    lovedOneId: MARGARET_ID,
    body: 'I wore it to the store. There was a list in the pocket: lemons, stamps, call Anna.\n\nI bought the lemons. I don’t know what they were for.',
  },
  {
    daysAgo: 2,
    time: '07:05',
    title: 'The bank again',
    stage: 'anger',
    body: 'Forty minutes on hold to say the same sentence to another stranger. He asked if the account holder could come to the phone.',
  },
  {
    daysAgo: 4,
    time: '16:40',
    title: 'Out to the point',
    stage: 'acceptance',
    body: 'Anna and I walked the whole beach in the wind. We did Mom’s voice complaining about the sand and laughed until I had to sit down. Nobody apologized afterward.',
  },
  {
    daysAgo: 6,
    time: '03:12',
    stage: 'bargaining',
    body: 'Awake again. Going over that Tuesday, and the call I let go to voicemail because I was in line for coffee.',
  },
  {
    daysAgo: 8,
    time: '11:20',
    title: 'A new calendar',
    stage: 'unsure',
    lovedOneId: MARGARET_ID,
    body: 'She always copied the birthdays over by hand, in green pen. I did it this time. I got to March and wrote hers in too.',
  },
  {
    daysAgo: 11,
    time: '21:03',
    title: 'Soup',
    lovedOneId: MARGARET_ID,
    body: 'Her recipe card says “barley, enough.” Enough for what, Mom? Third try, and it is getting closer. José had two bowls and was wise enough not to compare.',
  },
  {
    daysAgo: 15,
    time: '23:48',
    stage: 'depression',
    body: 'Did not get dressed. Fed the cat. That is the whole report.',
  },
  {
    daysAgo: 16,
    time: '20:15',
    title: 'One chair too many',
    stage: 'anger',
    lovedOneId: MARGARET_ID,
    body: 'Everyone was so careful at dinner that I wanted to throw a plate. Say her name. It is not going to remind me. I had not forgotten.',
  },
  {
    daysAgo: 19,
    time: '08:44',
    title: 'The leash',
    lovedOneId: BISCUIT_ID,
    body: 'Found Biscuit’s leash in her hall closet, on its own hook, all this time. She told us she had given it away. I understand her a little better every box.',
  },
  {
    daysAgo: 21,
    time: '18:30',
    title: 'Cuttings',
    stage: 'acceptance',
    lovedOneId: MARGARET_ID,
    body: 'Two of the six rosemary cuttings from her back step have roots. They are in a jam jar over the sink and I check them like a newborn.',
  },
  {
    daysAgo: 24,
    time: '13:10',
    title: 'Lunch break',
    stage: 'anger',
    body: 'A woman at the next table was rolling her eyes at a text from her mother. I had to take my sandwich to the car.',
  },
  {
    daysAgo: 28,
    time: '02:26',
    stage: 'depression',
    body: 'Dreamed she was in the next room, running the tap. I lay still for as long as I could.',
  },
  {
    daysAgo: 33,
    time: '19:55',
    title: 'First appointment',
    stage: 'unsure',
    body: 'Dr. Okafor has a box of tissues on every surface. I talked about parking for ten minutes, and then about Mom for forty.',
  },
  {
    daysAgo: 40,
    time: '10:02',
    title: 'Her handwriting',
    lovedOneId: MARGARET_ID,
    body: 'She labeled the fuse box. Kitchen. Hall. “Mystery.” I am not selling that door with the house.',
  },
  {
    daysAgo: 45,
    time: '22:37',
    title: 'Pie',
    stage: 'depression',
    lovedOneId: MARGARET_ID,
    body: 'We bought one. It was fine. It was the worst thing I have ever eaten.',
  },
  {
    daysAgo: 51,
    time: '17:18',
    title: 'Mr. Pruitt',
    body: 'Her neighbor has been taking her trash cans to the curb every week, empty, so that the house looks lived in. He did not want to be thanked.',
  },
  {
    daysAgo: 58,
    time: '07:50',
    stage: 'denial',
    lovedOneId: MARGARET_ID,
    body: 'Saw a heron on the way to work and had the phone in my hand before I remembered.',
  },
  {
    daysAgo: 62,
    time: '23:05',
    title: 'Something I can’t say out loud',
    stage: 'unsure',
    body: 'I slept eight hours with the ringer off, for the first time in two years. It felt wonderful. Then I felt terrible. Both, all day.',
  },
  {
    daysAgo: 70,
    time: '15:27',
    title: 'Back at work',
    stage: 'anger',
    body: 'Three hundred emails, and every one hopes it finds me well.',
  },
  {
    daysAgo: 77,
    time: '01:41',
    title: 'If',
    stage: 'bargaining',
    lovedOneId: MARGARET_ID,
    body: 'If we had pushed for the scan in April. Anna says Mom would have canceled it for the garden club, and she is right, and it does not help.',
  },
  {
    daysAgo: 87,
    time: '12:12',
    title: 'Thank-you cards',
    body: 'Nineteen done. The woman from the library wrote that Mom returned every book with the typos penciled in. I had no idea. Of course she did.',
  },
  {
    daysAgo: 94,
    time: '21:30',
    title: 'After the service',
    stage: 'denial',
    lovedOneId: MARGARET_ID,
    body: 'I kept saving things up to tell her. Who came, who has gone gray, what Aunt Lou said about the ham.',
  },
  {
    daysAgo: 99,
    time: '04:20',
    stage: 'denial',
    body: 'Anna says writing things down might help. So: there are seven casseroles in the fridge, and my mother has died.',
  },
];
