import type { PromptDefinition } from './prompt-definition';

/** Daily prompts about daily life, rest and support. */
export const HEALING_PROMPTS: readonly PromptDefinition[] = [
  {
    id: 'healing-001',
    text: 'What made today one notch more bearable?',
    assumptions: [],
  },
  {
    id: 'healing-002',
    text: 'Name the last thing that really tasted good.',
    assumptions: [],
  },
  {
    id: 'healing-003',
    text: 'Who can you be quiet with?',
    assumptions: [],
  },
  {
    id: 'healing-004',
    text: 'Look out the nearest window. What’s going on out there?',
    assumptions: [],
  },
  {
    id: 'healing-005',
    text: 'Where do you feel close to them in a way that soothes you?',
    assumptions: ['closeRelationship'],
  },
  {
    id: 'healing-006',
    text: 'List three things you got done today. Getting up counts.',
    assumptions: [],
  },
  {
    id: 'healing-007',
    text: 'What can wait until next week?',
    assumptions: [],
  },
  {
    id: 'healing-008',
    text: 'Describe the most comfortable spot in your home.',
    assumptions: [],
  },
  {
    id: 'healing-009',
    text: 'Draft a text asking for one specific bit of help. Sending it is optional.',
    assumptions: [],
  },
  {
    id: 'healing-010',
    text: 'What has helped you fall asleep, even once?',
    assumptions: [],
  },
  {
    id: 'healing-011',
    text: 'Which of their pleasures could you borrow for an afternoon?',
    assumptions: ['closeRelationship', 'sharedYears'],
  },
  {
    id: 'healing-012',
    text: 'When did you last lose track of time in a good way?',
    assumptions: [],
  },
  {
    id: 'healing-013',
    text: 'Write yourself a permission slip for tomorrow.',
    assumptions: [],
  },
  {
    id: 'healing-014',
    text: 'Has anyone surprised you by showing up? What did that person do?',
    assumptions: [],
  },
  {
    id: 'healing-015',
    text: 'What are you watching, reading or playing when you need a break?',
    assumptions: [],
  },
  {
    id: 'healing-016',
    text: 'Take three slow breaths. What do you hear around you?',
    assumptions: [],
  },
  {
    id: 'healing-017',
    text: 'Which routine has held, even loosely?',
    assumptions: [],
  },
  {
    id: 'healing-018',
    text: 'What is the easiest meal you can manage on a hard day?',
    assumptions: [],
  },
  {
    id: 'healing-019',
    text: 'What would they tell you to stop fussing over?',
    assumptions: ['closeRelationship', 'sharedYears', 'person'],
  },
  {
    id: 'healing-020',
    text: 'Recall a stranger who made a day easier without knowing it.',
    assumptions: [],
  },
  {
    id: 'healing-021',
    text: 'What did you say no to, and how did that feel?',
    assumptions: [],
  },
  {
    id: 'healing-022',
    text: 'Which piece of clothing feels most like shelter?',
    assumptions: [],
  },
  {
    id: 'healing-023',
    text: 'Pick a plant you pass most days. How is it doing?',
    assumptions: [],
  },
  {
    id: 'healing-024',
    text: '“For the next hour, all I need is…”',
    assumptions: [],
  },
  {
    id: 'healing-025',
    text: 'What did somebody say that actually helped?',
    assumptions: [],
  },
  {
    id: 'healing-026',
    text: 'Think up a two-minute ritual for saying hello to them.',
    assumptions: ['closeRelationship'],
  },
  {
    id: 'healing-027',
    text: 'Where could you sit for ten minutes of fresh air?',
    assumptions: [],
  },
  {
    id: 'healing-028',
    text: 'What is a little less hard than it was, if anything?',
    assumptions: [],
  },
  {
    id: 'healing-029',
    text: 'Pack a kit for a rough day. Which five things go in?',
    assumptions: [],
  },
  {
    id: 'healing-030',
    text: 'Where did the light fall in your home today?',
    assumptions: [],
  },
  {
    id: 'healing-031',
    text: 'Name one thing you’re looking forward to, even mildly.',
    assumptions: [],
  },
  {
    id: 'healing-032',
    text: 'What do your hands like doing when your mind is full?',
    assumptions: [],
  },
  {
    id: 'healing-033',
    text: 'Is there a memory you can rest in for a minute? Set the scene.',
    assumptions: ['sharedYears'],
  },
  {
    id: 'healing-034',
    text: 'Have a line ready for leaving a gathering early. What will you say?',
    assumptions: [],
  },
  {
    id: 'healing-035',
    text: 'Which song can you lean on at the moment?',
    assumptions: [],
  },
  {
    id: 'healing-036',
    text: 'Name a mug, lamp or blanket that you’re especially fond of.',
    assumptions: [],
  },
  {
    id: 'healing-037',
    text: 'Describe the last time water felt good: a shower, the rain, a cold glass.',
    assumptions: [],
  },
  {
    id: 'healing-038',
    text: 'What would “enough” look like for today?',
    assumptions: [],
  },
  {
    id: 'healing-039',
    text: '“On the next hard morning, I want to remember…”',
    assumptions: [],
  },
  {
    id: 'healing-040',
    text: 'What of theirs would you like to pass on, and what can end with you?',
    assumptions: ['sharedYears', 'person'],
  },
  {
    id: 'healing-041',
    text: 'Which corner, bag or tabletop would feel good to tidy?',
    assumptions: [],
  },
  {
    id: 'healing-042',
    text: 'What made you curious this week, even for a second?',
    assumptions: [],
  },
  {
    id: 'healing-043',
    text: 'Thank someone here for something they probably don’t remember doing.',
    assumptions: [],
  },
  {
    id: 'healing-044',
    text: 'Where can you have a few minutes without explaining yourself?',
    assumptions: [],
  },
  {
    id: 'healing-045',
    text: 'What would you say to someone one day into a loss like yours?',
    assumptions: [],
  },
  {
    id: 'healing-046',
    text: 'Which standard have you lowered, and was it a relief?',
    assumptions: [],
  },
  {
    id: 'healing-047',
    text: 'Tell them about something that went all right today.',
    assumptions: ['closeRelationship'],
  },
  {
    id: 'healing-048',
    text: 'Which of your own quirks is the same as ever?',
    assumptions: [],
  },
  {
    id: 'healing-049',
    text: 'Find something within reach that has a good texture, and put it into words.',
    assumptions: [],
  },
  {
    id: 'healing-050',
    text: 'If a friend had a free hour for you, how would you spend it?',
    assumptions: [],
  },
  {
    id: 'healing-051',
    text: 'What did the sky look like the last time you noticed it?',
    assumptions: [],
  },
  {
    id: 'healing-052',
    text: 'Prepare a one-line answer to “How are you?” that you can live with.',
    assumptions: [],
  },
  {
    id: 'healing-053',
    text: 'Is there an old comfort that still works: a book, a snack, a rerun?',
    assumptions: [],
  },
  {
    id: 'healing-054',
    text: 'How did they get you to slow down, and could you try that today?',
    assumptions: ['closeRelationship', 'sharedYears'],
  },
  {
    id: 'healing-055',
    text: 'What could you mute, unfollow or put in a drawer for a while?',
    assumptions: [],
  },
  {
    id: 'healing-056',
    text: 'Design a morning with nothing in it that you dread.',
    assumptions: [],
  },
  {
    id: 'healing-057',
    text: 'When did your shoulders last come down from around your ears?',
    assumptions: [],
  },
  {
    id: 'healing-058',
    text: 'Who could you text just “hard day,” with no need to explain?',
    assumptions: [],
  },
  {
    id: 'healing-059',
    text: 'Record one thing that made you smile, or almost.',
    assumptions: [],
  },
  {
    id: 'healing-060',
    text: 'What old interest might be waiting for you, whenever you want it?',
    assumptions: [],
  },
  {
    id: 'healing-061',
    text: 'Who could you trade stories about them with, and which would you ask for?',
    assumptions: ['closeRelationship', 'sharedYears', 'person'],
  },
  {
    id: 'healing-062',
    text: 'Which smell makes you breathe a little deeper?',
    assumptions: [],
  },
  {
    id: 'healing-063',
    text: 'How would you like to spend the next difficult date, and with whom?',
    assumptions: [],
  },
  {
    id: 'healing-064',
    text: '“I surprised myself when I…”',
    assumptions: [],
  },
  {
    id: 'healing-065',
    text: 'Which would help most right now: food, a nap, a blanket or a stretch?',
    assumptions: [],
  },
  {
    id: 'healing-066',
    text: 'Picture a place that feels safe, real or imagined. What’s the first thing you see?',
    assumptions: [],
  },
  {
    id: 'healing-067',
    text: 'Is there a line, prayer or saying you’ve been holding on to?',
    assumptions: [],
  },
  {
    id: 'healing-068',
    text: 'What small kindness would you like to do on their behalf?',
    assumptions: ['closeRelationship'],
  },
  {
    id: 'healing-069',
    text: 'Which chore has turned out to be oddly soothing?',
    assumptions: [],
  },
  {
    id: 'healing-070',
    text: 'What was the last conversation you enjoyed that had nothing to do with grief?',
    assumptions: [],
  },
  {
    id: 'healing-071',
    text: 'After a hard cry or a long day, what steadies you?',
    assumptions: [],
  },
  {
    id: 'healing-072',
    text: 'Set out one thing tonight to make tomorrow easier. What will it be?',
    assumptions: [],
  },
  {
    id: 'healing-073',
    text: 'What are you not ready for yet? It can wait here.',
    assumptions: [],
  },
  {
    id: 'healing-074',
    text: 'Which shared tradition would you keep, and how might you make it yours?',
    assumptions: ['closeRelationship', 'sharedYears'],
  },
  {
    id: 'healing-075',
    text: 'Describe a bird or a bug you crossed paths with lately.',
    assumptions: [],
  },
  {
    id: 'healing-076',
    text: 'Whose way of living with loss makes sense to you?',
    assumptions: [],
  },
  {
    id: 'healing-077',
    text: 'Make something warm to drink, and write until it’s cool enough to sip.',
    assumptions: [],
  },
  {
    id: 'healing-078',
    text: 'What did you handle this week that deserves some credit?',
    assumptions: [],
  },
  {
    id: 'healing-079',
    text: 'Where would you go for one quiet day, if getting there were easy?',
    assumptions: [],
  },
  {
    id: 'healing-080',
    text: 'What kind of invitation would be easy to say yes to right now?',
    assumptions: [],
  },
  {
    id: 'healing-081',
    text: 'Is there a place tied to them that you’d like to see again someday?',
    assumptions: ['sharedYears'],
  },
  {
    id: 'healing-082',
    text: 'What have you bought, borrowed or been given that really helps?',
    assumptions: [],
  },
  {
    id: 'healing-083',
    text: 'Write a house rule for living with grief, fit for the fridge door.',
    assumptions: [],
  },
  {
    id: 'healing-084',
    text: 'Who treats you like your ordinary self, and how?',
    assumptions: [],
  },
  {
    id: 'healing-085',
    text: 'Walk through the last half hour before bed. Which bit of it is gentlest?',
    assumptions: [],
  },
  {
    id: 'healing-086',
    text: 'Name something new you’ve tried since the loss, however minor.',
    assumptions: [],
  },
  {
    id: 'healing-087',
    text: 'Make one wish for them and one for yourself.',
    assumptions: ['closeRelationship'],
  },
  {
    id: 'healing-088',
    text: 'What helps that might look strange to anyone else?',
    assumptions: [],
  },
  {
    id: 'healing-089',
    text: 'Say something to the person you’ll be a year from now.',
    assumptions: [],
  },
  {
    id: 'healing-090',
    text: 'What can you count on to be the same tomorrow?',
    assumptions: [],
  },
  {
    id: 'healing-091',
    text: 'Which five minutes of today would you be willing to have again?',
    assumptions: [],
  },
];
