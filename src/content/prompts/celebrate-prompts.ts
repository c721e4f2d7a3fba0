import type { PromptDefinition } from './prompt-definition';

/** Daily prompts about who they were and what they left. */
export const CELEBRATE_PROMPTS: readonly PromptDefinition[] = [
  {
    id: 'celebrate-001',
    text: 'What did they do so often that you can still hear it?',
    assumptions: ['sharedYears'],
  },
  {
    id: 'celebrate-002',
    text: 'What color do you think of when you think of them?',
    assumptions: [],
  },
  {
    id: 'celebrate-003',
    text: 'How did they greet you after time apart?',
    assumptions: ['closeRelationship', 'sharedYears'],
  },
  {
    id: 'celebrate-004',
    text: 'Write down a phrase of theirs, exactly the way they said it.',
    assumptions: ['sharedYears', 'person'],
  },
  {
    id: 'celebrate-005',
    text: 'What is one thing about them that you want on the record?',
    assumptions: [],
  },
  {
    id: 'celebrate-006',
    text: 'What food could they never resist?',
    assumptions: ['sharedYears'],
  },
  {
    id: 'celebrate-007',
    text: 'Thank them for one small, specific thing.',
    assumptions: ['closeRelationship'],
  },
  {
    id: 'celebrate-008',
    text: 'What could they talk about for an hour without stopping?',
    assumptions: ['sharedYears', 'person'],
  },
  {
    id: 'celebrate-009',
    text: 'What do you call them in your own head?',
    assumptions: [],
  },
  {
    id: 'celebrate-010',
    text: 'Tell about a time they made you laugh when you were trying not to.',
    assumptions: ['closeRelationship', 'sharedYears'],
  },
  {
    id: 'celebrate-011',
    text: 'How could you pick them out from far away?',
    assumptions: ['sharedYears'],
  },
  {
    id: 'celebrate-012',
    text: 'Which place on the map belongs to their story?',
    assumptions: [],
  },
  {
    id: 'celebrate-013',
    text: 'What did they cook, order or pour for you?',
    assumptions: ['closeRelationship', 'sharedYears', 'person'],
  },
  {
    id: 'celebrate-014',
    text: 'What were they stubborn about?',
    assumptions: ['sharedYears'],
  },
  {
    id: 'celebrate-015',
    text: 'When did you first know you loved them?',
    assumptions: ['closeRelationship'],
  },
  {
    id: 'celebrate-016',
    text: 'What music did they put on when the choice was theirs?',
    assumptions: ['sharedYears', 'person'],
  },
  {
    id: 'celebrate-017',
    text: 'If a plant or tree stood for them, which would you pick?',
    assumptions: [],
  },
  {
    id: 'celebrate-018',
    text: 'Describe an ordinary morning with them, from the beginning.',
    assumptions: ['closeRelationship', 'sharedYears'],
  },
  {
    id: 'celebrate-019',
    text: 'What mischief did they always get away with?',
    assumptions: ['closeRelationship', 'sharedYears'],
  },
  {
    id: 'celebrate-020',
    text: 'Write only the opening line of the story of you and them.',
    assumptions: [],
  },
  {
    id: 'celebrate-021',
    text: 'List the things they never left home without.',
    assumptions: ['sharedYears', 'person'],
  },
  {
    id: 'celebrate-022',
    text: 'How did they show affection without a single word?',
    assumptions: ['closeRelationship', 'sharedYears'],
  },
  {
    id: 'celebrate-023',
    text: 'Which time of year is most tied to them, and what ties it?',
    assumptions: [],
  },
  {
    id: 'celebrate-024',
    text: 'What were they surprisingly good at?',
    assumptions: ['sharedYears'],
  },
  {
    id: 'celebrate-025',
    text: 'Which gift from them showed how well they knew you?',
    assumptions: ['closeRelationship', 'sharedYears', 'person'],
  },
  {
    id: 'celebrate-026',
    text: '“What I wanted most for you was…”',
    assumptions: ['closeRelationship'],
  },
  {
    id: 'celebrate-027',
    text: 'Describe them on a lazy afternoon with nowhere to be.',
    assumptions: ['sharedYears'],
  },
  {
    id: 'celebrate-028',
    text: 'What do you notice in the world now because of them?',
    assumptions: [],
  },
  {
    id: 'celebrate-029',
    text: 'What did they wear until it nearly fell apart?',
    assumptions: ['sharedYears', 'person'],
  },
  {
    id: 'celebrate-030',
    text: 'What game or ritual made sense only to the two of you?',
    assumptions: ['closeRelationship', 'sharedYears'],
  },
  {
    id: 'celebrate-031',
    text: 'Choose three words for them. They don’t have to agree with each other.',
    assumptions: [],
  },
  {
    id: 'celebrate-032',
    text: 'What couldn’t they stand, and how did they let everyone know?',
    assumptions: ['sharedYears'],
  },
  {
    id: 'celebrate-033',
    text: 'Which piece of their advice do you actually use?',
    assumptions: ['closeRelationship', 'sharedYears', 'person'],
  },
  {
    id: 'celebrate-034',
    text: 'Is there a song that has become theirs, whether or not they ever heard it?',
    assumptions: [],
  },
  {
    id: 'celebrate-035',
    text: 'Relive the best trip or outing you took together.',
    assumptions: ['closeRelationship', 'sharedYears'],
  },
  {
    id: 'celebrate-036',
    text: 'Describe their hands and what they were usually busy with.',
    assumptions: ['closeRelationship', 'sharedYears', 'person'],
  },
  {
    id: 'celebrate-037',
    text: 'What is one way you took care of them?',
    assumptions: ['closeRelationship'],
  },
  {
    id: 'celebrate-038',
    text: 'Pick a photo of them. What was going on just outside the frame?',
    assumptions: ['sharedYears'],
  },
  {
    id: 'celebrate-039',
    text: 'A stranger finds this page in a hundred years. Tell that reader who it’s about.',
    assumptions: [],
  },
  {
    id: 'celebrate-040',
    text: 'Which story did they tell more than once, and did it grow?',
    assumptions: ['sharedYears', 'person'],
  },
  {
    id: 'celebrate-041',
    text: 'What smell brings them closest?',
    assumptions: ['closeRelationship', 'sharedYears'],
  },
  {
    id: 'celebrate-042',
    text: 'Write down the smallest true detail you know about them.',
    assumptions: [],
  },
  {
    id: 'celebrate-043',
    text: 'Where did they seem most at home?',
    assumptions: ['sharedYears'],
  },
  {
    id: 'celebrate-044',
    text: 'Recall a time they took your side.',
    assumptions: ['closeRelationship', 'sharedYears', 'person'],
  },
  {
    id: 'celebrate-045',
    text: 'What were they cheerfully, hopelessly bad at?',
    assumptions: ['sharedYears'],
  },
  {
    id: 'celebrate-046',
    text: 'Name a pocket-sized object, real or imagined, that is part of their story.',
    assumptions: [],
  },
  {
    id: 'celebrate-047',
    text: 'What set off their real laugh, and how did it sound?',
    assumptions: ['sharedYears', 'person'],
  },
  {
    id: 'celebrate-048',
    text: 'Who did you most love telling about them?',
    assumptions: ['closeRelationship'],
  },
  {
    id: 'celebrate-049',
    text: 'Which unremarkable minute with them turned out to be one you treasure?',
    assumptions: ['closeRelationship', 'sharedYears'],
  },
  {
    id: 'celebrate-050',
    text: 'Is there a story behind a name or nickname they had, or might have had?',
    assumptions: [],
  },
  {
    id: 'celebrate-051',
    text: 'What would get them up and out the door fastest?',
    assumptions: ['sharedYears'],
  },
  {
    id: 'celebrate-052',
    text: 'What did they make, mend or grow that is still around?',
    assumptions: ['sharedYears', 'person'],
  },
  {
    id: 'celebrate-053',
    text: 'How could they tell when you were upset?',
    assumptions: ['closeRelationship', 'sharedYears'],
  },
  {
    id: 'celebrate-054',
    text: 'Give their chapter of your life a title.',
    assumptions: [],
  },
  {
    id: 'celebrate-055',
    text: 'How did they take their coffee, tea or toast?',
    assumptions: ['sharedYears', 'person'],
  },
  {
    id: 'celebrate-056',
    text: 'Plan their perfect day: the weather, the food, the company.',
    assumptions: ['closeRelationship', 'sharedYears'],
  },
  {
    id: 'celebrate-057',
    text: '“My favorite thing about being yours was…”',
    assumptions: ['closeRelationship'],
  },
  {
    id: 'celebrate-058',
    text: 'Is there someone you would never have met if not for them?',
    assumptions: [],
  },
  {
    id: 'celebrate-059',
    text: 'What were they like when they were little, as far as you know?',
    assumptions: ['sharedYears', 'person'],
  },
  {
    id: 'celebrate-060',
    text: 'Tell about a mix-up with them that became a favorite story.',
    assumptions: ['closeRelationship', 'sharedYears'],
  },
  {
    id: 'celebrate-061',
    text: 'Describe a look of theirs that needed no translation.',
    assumptions: ['sharedYears'],
  },
  {
    id: 'celebrate-062',
    text: 'What kind of weather brings them to mind?',
    assumptions: [],
  },
  {
    id: 'celebrate-063',
    text: 'When did you know they were proud of you?',
    assumptions: ['closeRelationship', 'sharedYears', 'person'],
  },
  {
    id: 'celebrate-064',
    text: 'How did they act around someone new?',
    assumptions: ['sharedYears'],
  },
  {
    id: 'celebrate-065',
    text: 'What did you do for the first time because of them?',
    assumptions: [],
  },
  {
    id: 'celebrate-066',
    text: 'Which rule did they live by, and which did they ignore?',
    assumptions: ['sharedYears', 'person'],
  },
  {
    id: 'celebrate-067',
    text: 'Brag about them for a few lines. No modesty needed.',
    assumptions: ['closeRelationship', 'sharedYears'],
  },
  {
    id: 'celebrate-068',
    text: 'What would you put in a care package for them?',
    assumptions: ['closeRelationship'],
  },
  {
    id: 'celebrate-069',
    text: 'Which possession did they treat as treasure?',
    assumptions: ['sharedYears'],
  },
  {
    id: 'celebrate-070',
    text: 'If a bench had a plaque for them, what would an honest one say?',
    assumptions: [],
  },
  {
    id: 'celebrate-071',
    text: 'Write out an inside joke, with no explanation at all.',
    assumptions: ['closeRelationship', 'sharedYears', 'person'],
  },
  {
    id: 'celebrate-072',
    text: 'What were they bold about, and what made them oddly nervous?',
    assumptions: ['sharedYears'],
  },
  {
    id: 'celebrate-073',
    text: 'Who were you when your life and theirs overlapped? Sketch that version of you.',
    assumptions: [],
  },
  {
    id: 'celebrate-074',
    text: 'How did they behave when they were winning a game, or losing one?',
    assumptions: ['sharedYears', 'person'],
  },
  {
    id: 'celebrate-075',
    text: 'Which of their ways have you caught yourself copying?',
    assumptions: ['closeRelationship', 'sharedYears'],
  },
  {
    id: 'celebrate-076',
    text: 'Describe a moment when you were simply glad they existed.',
    assumptions: ['closeRelationship'],
  },
  {
    id: 'celebrate-077',
    text: 'Who or what did they have a soft spot for?',
    assumptions: ['sharedYears'],
  },
  {
    id: 'celebrate-078',
    text: 'What is something about them that only you know?',
    assumptions: [],
  },
  {
    id: 'celebrate-079',
    text: 'How did they begin a phone call, or end one?',
    assumptions: ['closeRelationship', 'sharedYears', 'person'],
  },
  {
    id: 'celebrate-080',
    text: 'Remember a celebration with them in the middle of it. What were they up to?',
    assumptions: ['closeRelationship', 'sharedYears'],
  },
  {
    id: 'celebrate-081',
    text: 'Who else did they matter to, even briefly?',
    assumptions: [],
  },
  {
    id: 'celebrate-082',
    text: 'What is the earliest picture of them you have in your mind?',
    assumptions: ['sharedYears'],
  },
  {
    id: 'celebrate-083',
    text: 'What kindness did they do without ever taking credit?',
    assumptions: ['closeRelationship', 'sharedYears', 'person'],
  },
  {
    id: 'celebrate-084',
    text: 'Did you ever buy, make or save something with them in mind? Tell its story.',
    assumptions: [],
  },
  {
    id: 'celebrate-085',
    text: 'Name two things about them that were opposite and both true.',
    assumptions: ['sharedYears'],
  },
  {
    id: 'celebrate-086',
    text: 'What work did they take pride in, paid or not?',
    assumptions: ['sharedYears', 'person'],
  },
  {
    id: 'celebrate-087',
    text: 'Which lines from a book, poem or lullaby would you read to them?',
    assumptions: ['closeRelationship'],
  },
  {
    id: 'celebrate-088',
    text: 'How did they change over the time you knew them, and what never did?',
    assumptions: ['sharedYears'],
  },
  {
    id: 'celebrate-089',
    text: '“Because they were here, …”',
    assumptions: [],
  },
  {
    id: 'celebrate-090',
    text: 'How would they have introduced you to a stranger?',
    assumptions: ['closeRelationship', 'sharedYears', 'person'],
  },
  {
    id: 'celebrate-091',
    text: 'Name a food or drink that comes with a story about them.',
    assumptions: [],
  },
];
