import type { PromptDefinition } from './prompt-definition';

/** Daily prompts about the absence and what it has changed. */
export const LOSS_PROMPTS: readonly PromptDefinition[] = [
  {
    id: 'loss-001',
    text: 'What has changed that no one else would notice?',
    assumptions: [],
  },
  {
    id: 'loss-002',
    text: 'At what time of day do you still expect them?',
    assumptions: ['closeRelationship', 'sharedYears'],
  },
  {
    id: 'loss-003',
    text: 'Which part of this loss does nobody ask about?',
    assumptions: [],
  },
  {
    id: 'loss-004',
    text: 'Tell them one piece of news from this week, however small.',
    assumptions: ['closeRelationship'],
  },
  {
    id: 'loss-005',
    text: 'Is there an object you can neither use nor put away? Describe it.',
    assumptions: [],
  },
  {
    id: 'loss-006',
    text: 'What do you still reach for at the store, out of habit?',
    assumptions: ['closeRelationship', 'sharedYears'],
  },
  {
    id: 'loss-007',
    text: 'Which date on the calendar looks different to you now?',
    assumptions: [],
  },
  {
    id: 'loss-008',
    text: 'Write down a question that only they could have answered.',
    assumptions: ['sharedYears', 'person'],
  },
  {
    id: 'loss-009',
    text: 'What words do you use for this loss, and which ones won’t you use?',
    assumptions: [],
  },
  {
    id: 'loss-010',
    text: 'Which room feels the most different without them?',
    assumptions: ['closeRelationship', 'sharedYears'],
  },
  {
    id: 'loss-011',
    text: 'Who has been the hardest person to tell?',
    assumptions: [],
  },
  {
    id: 'loss-012',
    text: 'What were you looking forward to doing together?',
    assumptions: ['closeRelationship'],
  },
  {
    id: 'loss-013',
    text: 'Pick up a conversation the two of you never finished. What’s your next line?',
    assumptions: ['sharedYears', 'person'],
  },
  {
    id: 'loss-014',
    text: 'Name a place you go out of your way to avoid these days.',
    assumptions: [],
  },
  {
    id: 'loss-015',
    text: 'What sound has gone missing from your days?',
    assumptions: ['closeRelationship', 'sharedYears'],
  },
  {
    id: 'loss-016',
    text: '“I didn’t only lose them. I also lost…”',
    assumptions: [],
  },
  {
    id: 'loss-017',
    text: 'When did you last start to call or text them, and what was it about?',
    assumptions: ['closeRelationship', 'sharedYears', 'person'],
  },
  {
    id: 'loss-018',
    text: 'Which everyday question has become hard to answer?',
    assumptions: [],
  },
  {
    id: 'loss-019',
    text: 'Was there anything you had already begun to grieve while they were here?',
    assumptions: ['sharedYears'],
  },
  {
    id: 'loss-020',
    text: 'Write them a goodnight note.',
    assumptions: ['closeRelationship'],
  },
  {
    id: 'loss-021',
    text: 'What has been carrying on as usual, as if nothing happened?',
    assumptions: [],
  },
  {
    id: 'loss-022',
    text: 'Which job has fallen to you now that they aren’t here?',
    assumptions: ['sharedYears', 'person'],
  },
  {
    id: 'loss-023',
    text: 'Is there something you never got to find out about them?',
    assumptions: [],
  },
  {
    id: 'loss-024',
    text: 'Describe an everyday thing you did for them that your hands still remember.',
    assumptions: ['closeRelationship', 'sharedYears'],
  },
  {
    id: 'loss-025',
    text: 'Describe a form, bill or automatic reminder that stopped you short.',
    assumptions: [],
  },
  {
    id: 'loss-026',
    text: 'Name a day still ahead that you had always pictured them being part of.',
    assumptions: ['closeRelationship'],
  },
  {
    id: 'loss-027',
    text: 'How long has it been by the calendar, and how long does it feel?',
    assumptions: [],
  },
  {
    id: 'loss-028',
    text: 'Is there anything you don’t miss? It can stay on this page.',
    assumptions: ['sharedYears'],
  },
  {
    id: 'loss-029',
    text: 'What did someone say about your loss that you’re still turning over?',
    assumptions: [],
  },
  {
    id: 'loss-030',
    text: 'Describe the spot that was theirs, as it looks today.',
    assumptions: ['closeRelationship', 'sharedYears'],
  },
  {
    id: 'loss-031',
    text: 'If you wore a small sign for strangers to read, what would it say?',
    assumptions: [],
  },
  {
    id: 'loss-032',
    text: 'What decision would you like to talk over with them?',
    assumptions: ['closeRelationship', 'sharedYears', 'person'],
  },
  {
    id: 'loss-033',
    text: 'Does anyone else feel this loss? How can you tell?',
    assumptions: [],
  },
  {
    id: 'loss-034',
    text: 'Which meal is hardest without them around?',
    assumptions: ['closeRelationship', 'sharedYears'],
  },
  {
    id: 'loss-035',
    text: 'Write about a photograph that never got taken.',
    assumptions: [],
  },
  {
    id: 'loss-036',
    text: 'Is there anything you were still hoping to hear them say?',
    assumptions: ['sharedYears', 'person'],
  },
  {
    id: 'loss-037',
    text: 'Where would you take them, if you had one free afternoon together?',
    assumptions: ['closeRelationship'],
  },
  {
    id: 'loss-038',
    text: 'What did you expect grief to be like, and what is it really like?',
    assumptions: [],
  },
  {
    id: 'loss-039',
    text: 'What is it like to come through your front door now?',
    assumptions: ['closeRelationship', 'sharedYears'],
  },
  {
    id: 'loss-040',
    text: 'What do other people remember differently than you do?',
    assumptions: ['sharedYears'],
  },
  {
    id: 'loss-041',
    text: 'How is it to do ordinary things, like work or errands, with this on your mind?',
    assumptions: [],
  },
  {
    id: 'loss-042',
    text: 'Which annoying habit of theirs would you gladly put up with again?',
    assumptions: ['closeRelationship', 'sharedYears'],
  },
  {
    id: 'loss-043',
    text: 'When do you choose not to mention them?',
    assumptions: [],
  },
  {
    id: 'loss-044',
    text: 'Is their number still in your phone? What is it like to scroll past?',
    assumptions: ['sharedYears', 'person'],
  },
  {
    id: 'loss-045',
    text: '“Today I missed you when…”',
    assumptions: ['closeRelationship'],
  },
  {
    id: 'loss-046',
    text: 'Has a friend gone quiet since your loss? Write what you’d like that friend to know.',
    assumptions: [],
  },
  {
    id: 'loss-047',
    text: 'What could you be around them that you can’t be anywhere else?',
    assumptions: ['closeRelationship', 'sharedYears'],
  },
  {
    id: 'loss-048',
    text: 'A ceremony, a private gesture or nothing at all: how would you want this loss marked?',
    assumptions: [],
  },
  {
    id: 'loss-049',
    text: 'How have the roles shifted among the people who knew them?',
    assumptions: ['sharedYears', 'person'],
  },
  {
    id: 'loss-050',
    text: 'Walk through a weekend as it used to be. Where does it differ now?',
    assumptions: ['closeRelationship', 'sharedYears'],
  },
  {
    id: 'loss-051',
    text: 'Which song, show or ad do you have to switch off?',
    assumptions: [],
  },
  {
    id: 'loss-052',
    text: 'Where do you catch yourself using the present tense about them?',
    assumptions: ['sharedYears'],
  },
  {
    id: 'loss-053',
    text: 'What shows that they were here, even if only you would recognize it?',
    assumptions: [],
  },
  {
    id: 'loss-054',
    text: 'Who do you tell the little things to now, if anyone?',
    assumptions: ['closeRelationship', 'sharedYears', 'person'],
  },
  {
    id: 'loss-055',
    text: 'Name a “first time since” that you’ve already been through.',
    assumptions: [],
  },
  {
    id: 'loss-056',
    text: 'What did you see recently that you wanted to show them?',
    assumptions: ['closeRelationship'],
  },
  {
    id: 'loss-057',
    text: 'Do you ever see them out of the corner of your eye? Where does it happen?',
    assumptions: ['sharedYears'],
  },
  {
    id: 'loss-058',
    text: 'Does anyone still not know? What is it like to be around that person?',
    assumptions: [],
  },
  {
    id: 'loss-059',
    text: 'Which part of your history did only the two of you know?',
    assumptions: ['closeRelationship', 'sharedYears', 'person'],
  },
  {
    id: 'loss-060',
    text: 'Describe your life as two short lists: before and since.',
    assumptions: [],
  },
  {
    id: 'loss-061',
    text: 'What do you do with the time you used to give to them?',
    assumptions: ['closeRelationship', 'sharedYears'],
  },
  {
    id: 'loss-062',
    text: 'What got left out of the things people said in their memory?',
    assumptions: ['sharedYears', 'person'],
  },
  {
    id: 'loss-063',
    text: 'Describe the season outside. Does it suit your grief or clash with it?',
    assumptions: [],
  },
  {
    id: 'loss-064',
    text: 'Was there something you were saving to give them someday?',
    assumptions: ['closeRelationship'],
  },
  {
    id: 'loss-065',
    text: 'Which detail about them has started to blur? Put down what you still have.',
    assumptions: ['sharedYears'],
  },
  {
    id: 'loss-066',
    text: 'What had you imagined this year would hold?',
    assumptions: [],
  },
  {
    id: 'loss-067',
    text: 'What have you had to learn to do because they always did it?',
    assumptions: ['closeRelationship', 'sharedYears', 'person'],
  },
  {
    id: 'loss-068',
    text: 'Is there a word for who you are after this loss? Make one up if you need to.',
    assumptions: [],
  },
  {
    id: 'loss-069',
    text: 'Which holiday has a gap in it, and where exactly is the gap?',
    assumptions: ['closeRelationship', 'sharedYears'],
  },
  {
    id: 'loss-070',
    text: 'Write your side of a disagreement that never got settled.',
    assumptions: ['sharedYears', 'person'],
  },
  {
    id: 'loss-071',
    text: 'Who understands the size of this loss, and who doesn’t?',
    assumptions: [],
  },
  {
    id: 'loss-072',
    text: 'Send them a postcard from where you are today. Three lines is plenty.',
    assumptions: ['closeRelationship'],
  },
  {
    id: 'loss-073',
    text: 'Where are their things now, and how does that sit with you?',
    assumptions: ['sharedYears'],
  },
  {
    id: 'loss-074',
    text: 'Does it feel real today? Say which parts do and which don’t.',
    assumptions: [],
  },
  {
    id: 'loss-075',
    text: 'What route did you travel together so often that your feet still know it?',
    assumptions: ['closeRelationship', 'sharedYears'],
  },
  {
    id: 'loss-076',
    text: 'What would you want them to understand about your life right now?',
    assumptions: ['person'],
  },
  {
    id: 'loss-077',
    text: 'Which reminder turned up where you least expected one?',
    assumptions: [],
  },
  {
    id: 'loss-078',
    text: 'Describe how it felt to sit beside them, doing nothing.',
    assumptions: ['closeRelationship', 'sharedYears'],
  },
  {
    id: 'loss-079',
    text: 'What has this loss cost in plain terms: sleep, money, work, time?',
    assumptions: [],
  },
  {
    id: 'loss-080',
    text: 'Have you learned anything new about them since they’ve been gone?',
    assumptions: ['sharedYears', 'person'],
  },
  {
    id: 'loss-081',
    text: 'Is there a promise you made them, out loud or silently?',
    assumptions: ['closeRelationship'],
  },
  {
    id: 'loss-082',
    text: 'Who in your life will never get to meet them?',
    assumptions: ['sharedYears'],
  },
  {
    id: 'loss-083',
    text: 'On a bad day, what did they do that no one does now?',
    assumptions: ['closeRelationship', 'sharedYears'],
  },
  {
    id: 'loss-084',
    text: 'Which conversations do you find yourself sitting out now?',
    assumptions: [],
  },
  {
    id: 'loss-085',
    text: 'What is it like to come across their handwriting?',
    assumptions: ['sharedYears', 'person'],
  },
  {
    id: 'loss-086',
    text: 'Where do you like to picture them? Fill in the surroundings.',
    assumptions: ['closeRelationship'],
  },
  {
    id: 'loss-087',
    text: '“What makes this loss hard to explain is…”',
    assumptions: [],
  },
  {
    id: 'loss-088',
    text: 'Which word or nickname have you had no reason to say lately?',
    assumptions: ['closeRelationship', 'sharedYears'],
  },
  {
    id: 'loss-089',
    text: 'List a few things that used to seem important and barely register now.',
    assumptions: [],
  },
  {
    id: 'loss-090',
    text: 'What would they have had a strong opinion about this week?',
    assumptions: ['closeRelationship', 'sharedYears', 'person'],
  },
  {
    id: 'loss-091',
    text: 'Write them one sentence. It doesn’t have to be kind, wise or final.',
    assumptions: [],
  },
];
