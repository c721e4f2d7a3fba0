import type { PromptDefinition } from './prompt-definition';

/** Daily prompts about the writer's feelings. */
export const EMOTIONS_PROMPTS: readonly PromptDefinition[] = [
  {
    id: 'emotions-001',
    text: 'How are you, when you don’t have to say “fine”?',
    assumptions: [],
  },
  {
    id: 'emotions-002',
    text: 'What was the first feeling to arrive this morning?',
    assumptions: [],
  },
  {
    id: 'emotions-003',
    text: 'Give today’s weather report for the inside of your head.',
    assumptions: [],
  },
  {
    id: 'emotions-004',
    text: 'What small thing made you angrier than you expected?',
    assumptions: [],
  },
  {
    id: 'emotions-005',
    text: 'Check your jaw, shoulders and hands. What are they telling you?',
    assumptions: [],
  },
  {
    id: 'emotions-006',
    text: 'When missing them comes on strong, what do you do first?',
    assumptions: ['closeRelationship'],
  },
  {
    id: 'emotions-007',
    text: 'Name two feelings you’ve had at the same time this week.',
    assumptions: [],
  },
  {
    id: 'emotions-008',
    text: 'What are you tired of hearing?',
    assumptions: [],
  },
  {
    id: 'emotions-009',
    text: 'Where do you go when you need to cry, or wish you could?',
    assumptions: [],
  },
  {
    id: 'emotions-010',
    text: '“I haven’t said this out loud, but…”',
    assumptions: [],
  },
  {
    id: 'emotions-011',
    text: 'Which thought keeps you company when you can’t sleep?',
    assumptions: [],
  },
  {
    id: 'emotions-012',
    text: 'If you feel numb sometimes, what is the numbness like up close?',
    assumptions: [],
  },
  {
    id: 'emotions-013',
    text: 'Who have you envied lately, and for what?',
    assumptions: [],
  },
  {
    id: 'emotions-014',
    text: 'Write the reply you swallowed to keep things polite.',
    assumptions: [],
  },
  {
    id: 'emotions-015',
    text: 'Which memory feels different each time it comes back?',
    assumptions: ['sharedYears'],
  },
  {
    id: 'emotions-016',
    text: 'What worries you now that never used to?',
    assumptions: [],
  },
  {
    id: 'emotions-017',
    text: 'If your grief were an object on the table, what would you be looking at?',
    assumptions: [],
  },
  {
    id: 'emotions-018',
    text: 'Has any relief been mixed in with the rest? There’s room for it here.',
    assumptions: [],
  },
  {
    id: 'emotions-019',
    text: 'What took the most effort today that looked easy from outside?',
    assumptions: [],
  },
  {
    id: 'emotions-020',
    text: 'List everything that feels unfair. Petty items are welcome.',
    assumptions: [],
  },
  {
    id: 'emotions-021',
    text: 'When did you last laugh, and how did you feel right after?',
    assumptions: [],
  },
  {
    id: 'emotions-022',
    text: 'In whose company do you feel loneliest?',
    assumptions: [],
  },
  {
    id: 'emotions-023',
    text: 'Which hour of the day is heaviest, and what’s usually happening then?',
    assumptions: [],
  },
  {
    id: 'emotions-024',
    text: 'Are you angry with them about anything? You can say it plainly here.',
    assumptions: ['sharedYears'],
  },
  {
    id: 'emotions-025',
    text: 'What do people assume you feel, and where are they wrong?',
    assumptions: [],
  },
  {
    id: 'emotions-026',
    text: 'If guilt has been talking, what would a fair-minded friend say back to it?',
    assumptions: [],
  },
  {
    id: 'emotions-027',
    text: 'Describe your kind of tired to someone who has never felt it.',
    assumptions: [],
  },
  {
    id: 'emotions-028',
    text: 'What are you dreading this week, and which part of it most?',
    assumptions: [],
  },
  {
    id: 'emotions-029',
    text: 'Five words for today. They don’t need to make a sentence.',
    assumptions: [],
  },
  {
    id: 'emotions-030',
    text: 'What would you like to throw, slam or shout, if nothing could break?',
    assumptions: [],
  },
  {
    id: 'emotions-031',
    text: 'Does the urge to check on them still come? Describe how it feels.',
    assumptions: ['closeRelationship'],
  },
  {
    id: 'emotions-032',
    text: 'Whose feelings have you been looking after besides your own?',
    assumptions: [],
  },
  {
    id: 'emotions-033',
    text: 'When did grief last catch you off guard, and how long did it stay?',
    assumptions: [],
  },
  {
    id: 'emotions-034',
    text: '“Dear Grief, about your timing…”',
    assumptions: [],
  },
  {
    id: 'emotions-035',
    text: 'Which feeling did you expect that hasn’t shown up?',
    assumptions: [],
  },
  {
    id: 'emotions-036',
    text: 'What have you forgotten, misplaced or read three times lately?',
    assumptions: [],
  },
  {
    id: 'emotions-037',
    text: 'Do other people bring them up? How does that feel, either way?',
    assumptions: [],
  },
  {
    id: 'emotions-038',
    text: 'Write down a dream you’ve had lately, or just the mood it left.',
    assumptions: [],
  },
  {
    id: 'emotions-039',
    text: 'Which memory hurts and comforts in equal measure?',
    assumptions: ['closeRelationship', 'sharedYears'],
  },
  {
    id: 'emotions-040',
    text: 'What face do you put on to go out, and when does it come off?',
    assumptions: [],
  },
  {
    id: 'emotions-041',
    text: 'Whose good news has been hard to hear?',
    assumptions: [],
  },
  {
    id: 'emotions-042',
    text: 'Is there something you stay busy to avoid? Naming it is enough.',
    assumptions: [],
  },
  {
    id: 'emotions-043',
    text: 'If today had a sound, would it be a hum, a roar or something else?',
    assumptions: [],
  },
  {
    id: 'emotions-044',
    text: 'What do you have less patience for these days?',
    assumptions: [],
  },
  {
    id: 'emotions-045',
    text: 'Has anything about all this been absurd enough to be funny?',
    assumptions: [],
  },
  {
    id: 'emotions-046',
    text: '“Please don’t ask me to…”',
    assumptions: [],
  },
  {
    id: 'emotions-047',
    text: 'When you’re hard on yourself, whose voice does it sound like?',
    assumptions: [],
  },
  {
    id: 'emotions-048',
    text: 'How do you feel when the house goes quiet?',
    assumptions: [],
  },
  {
    id: 'emotions-049',
    text: 'Which belief has been shaken, and is there one that has held?',
    assumptions: [],
  },
  {
    id: 'emotions-050',
    text: 'When did you last have to hold it together in public?',
    assumptions: [],
  },
  {
    id: 'emotions-051',
    text: 'List your demands for today. They don’t have to be reasonable.',
    assumptions: [],
  },
  {
    id: 'emotions-052',
    text: 'Invent a name for a feeling you keep having, then define it.',
    assumptions: [],
  },
  {
    id: 'emotions-053',
    text: 'Which message have you left unanswered, and what makes it hard?',
    assumptions: [],
  },
  {
    id: 'emotions-054',
    text: 'Does a good day ever feel disloyal? Tell them about that.',
    assumptions: ['closeRelationship'],
  },
  {
    id: 'emotions-055',
    text: 'If you’ve snapped at anyone lately, what was underneath it?',
    assumptions: [],
  },
  {
    id: 'emotions-056',
    text: 'Write a complaint to the universe. Be specific.',
    assumptions: [],
  },
  {
    id: 'emotions-057',
    text: 'Which kindness nearly undid you?',
    assumptions: [],
  },
  {
    id: 'emotions-058',
    text: 'Do you want company or solitude today, or some impossible mix?',
    assumptions: [],
  },
  {
    id: 'emotions-059',
    text: 'Which feeling do you catch yourself apologizing for?',
    assumptions: [],
  },
  {
    id: 'emotions-060',
    text: 'How near is the grief right now: down the street, at the door or in the room?',
    assumptions: [],
  },
  {
    id: 'emotions-061',
    text: 'What comes up when you see their face in a photo now?',
    assumptions: ['sharedYears'],
  },
  {
    id: 'emotions-062',
    text: 'Where do you feel rushed to be okay?',
    assumptions: [],
  },
  {
    id: 'emotions-063',
    text: 'What have you typed into a search bar late at night?',
    assumptions: [],
  },
  {
    id: 'emotions-064',
    text: '“It sounds minor, but it stung when…”',
    assumptions: [],
  },
  {
    id: 'emotions-065',
    text: 'Which feeling would you like a day off from?',
    assumptions: [],
  },
  {
    id: 'emotions-066',
    text: 'When you feel restless, where do your feet want to go?',
    assumptions: [],
  },
  {
    id: 'emotions-067',
    text: 'When you tell people how it’s been, which part do you edit out?',
    assumptions: [],
  },
  {
    id: 'emotions-068',
    text: 'What felt safe when they were around that feels less so now?',
    assumptions: ['closeRelationship', 'sharedYears'],
  },
  {
    id: 'emotions-069',
    text: 'Let whatever you feel speak for three lines without being cheered up.',
    assumptions: [],
  },
  {
    id: 'emotions-070',
    text: 'Have you measured your grief against someone else’s? What did that leave you with?',
    assumptions: [],
  },
  {
    id: 'emotions-071',
    text: 'Do you have unspoken rules about crying? Which could you drop?',
    assumptions: [],
  },
  {
    id: 'emotions-072',
    text: 'Describe a moment this week when you felt nothing like yourself.',
    assumptions: [],
  },
  {
    id: 'emotions-073',
    text: 'What do you find yourself bracing for?',
    assumptions: [],
  },
  {
    id: 'emotions-074',
    text: 'If the loss ever slips your mind for a while, what is it like to remember?',
    assumptions: [],
  },
  {
    id: 'emotions-075',
    text: 'Which words of theirs still sting, or still steady you?',
    assumptions: ['sharedYears', 'person'],
  },
  {
    id: 'emotions-076',
    text: 'What is the question you wish someone would ask you? Answer it here.',
    assumptions: [],
  },
  {
    id: 'emotions-077',
    text: 'Which character in a book or show feels the way you do?',
    assumptions: [],
  },
  {
    id: 'emotions-078',
    text: 'How can you tell when a day is going to be hard?',
    assumptions: [],
  },
  {
    id: 'emotions-079',
    text: 'Tell off a piece of advice you never asked for.',
    assumptions: [],
  },
  {
    id: 'emotions-080',
    text: 'What has become more tender in you, and what has toughened?',
    assumptions: [],
  },
  {
    id: 'emotions-081',
    text: 'Today, do you ache more for something that was or something that would have been?',
    assumptions: ['closeRelationship'],
  },
  {
    id: 'emotions-082',
    text: 'What is it like to be in a cheerful crowd right now?',
    assumptions: [],
  },
  {
    id: 'emotions-083',
    text: 'Which small choice felt like too much this week?',
    assumptions: [],
  },
  {
    id: 'emotions-084',
    text: 'Is grief ever just boring? Describe the dull part.',
    assumptions: [],
  },
  {
    id: 'emotions-085',
    text: '“Part of me wants…, and part of me wants…”',
    assumptions: [],
  },
  {
    id: 'emotions-086',
    text: 'When you think about next year, what feeling gets there first?',
    assumptions: [],
  },
  {
    id: 'emotions-087',
    text: 'How would they comfort you today? Use the words they would use.',
    assumptions: ['closeRelationship', 'sharedYears', 'person'],
  },
  {
    id: 'emotions-088',
    text: 'Is there something you feel you have no right to feel? Put it here anyway.',
    assumptions: [],
  },
  {
    id: 'emotions-089',
    text: 'Write the sympathy card you would actually want to get.',
    assumptions: [],
  },
  {
    id: 'emotions-090',
    text: 'Trace your mood from waking up until now. Where did it turn?',
    assumptions: [],
  },
  {
    id: 'emotions-091',
    text: 'If there are no words today, describe what’s in front of you instead.',
    assumptions: [],
  },
  {
    id: 'emotions-092',
    text: 'Which worry would you like to leave on this page overnight?',
    assumptions: [],
  },
];
