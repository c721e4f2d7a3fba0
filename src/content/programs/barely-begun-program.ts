import { defineProgram } from './define-program';

export const BARELY_BEGUN_PROGRAM = defineProgram({
  id: 'barely-begun',
  title: 'A life that had barely begun',
  description: 'Eight days for the loss of a pregnancy or a baby, at whatever pace you need.',
  audience: 'You carried them, or waited for them, however briefly and however long ago.',
  caution:
    'Your body needs care first, or writing takes you back to scenes you can’t leave. A doctor, midwife or counselor can help with both.',
  days: [
    {
      title: 'You, today',
      theme: 'healing',
      text: 'How are you today, in body and in heart? A word for each is enough.',
      guidance:
        'Whether or not you were the one who carried them, this can be exhausting. These pages never ask you to go back over what happened. Begin with yourself, and go as slowly as you like.',
    },
    {
      title: 'Your words',
      theme: 'celebrate',
      text: 'Is there a name, a nickname or a word you would like to use for them here?',
      guidance:
        'Some people say “my baby,” some have a name, and some prefer to speak of the pregnancy. Other people’s terms don’t have to be yours. Having no word is all right too.',
    },
    {
      title: 'The time you had',
      theme: 'celebrate',
      text: 'Write down one moment from the time you had, however short it was.',
      guidance:
        'It might be finding out, telling someone, a flutter or the weight of them. It counts even if you were frightened or unsure at the time. You may be the only one who holds this memory.',
    },
    {
      title: 'What you had pictured',
      theme: 'loss',
      text: 'What had you already begun to imagine?',
      guidance:
        'A whole future can take shape in a few days, and it is a real thing to lose. Choose one picture from it: a season, a room, a walk. Stop whenever you need to.',
    },
    {
      title: 'The heaviest feeling',
      theme: 'emotions',
      text: 'Name the feeling that is hardest to admit, then answer it as a dear friend would.',
      guidance:
        'Guilt, envy, anger at a body and sometimes relief are all common here. Feeling guilty is not evidence that you did something wrong. Give the friend the last word.',
    },
    {
      title: 'Other people',
      theme: 'emotions',
      text: 'If the people around you could get one thing right, what would it be?',
      guidance:
        'Some may not know, and some say things that sting. A partner may grieve at a different pace, or very quietly. Write what you would like to hear, whether or not you ever ask for it.',
    },
    {
      title: 'Out in the world',
      theme: 'healing',
      text: 'Which places or occasions are too much for now, and how can you spare yourself?',
      guidance:
        'Announcements, certain aisles and certain dates can catch you without warning. You are allowed to mute, decline and take the long way around. Pick one thing that would make this week easier.',
    },
    {
      title: 'Keeping them',
      theme: 'celebrate',
      text: 'How would you like to mark that they were here?',
      guidance:
        'It could be a plant, a date, a piece of jewelry or only these pages. It can stay entirely private. There is no deadline, and choosing nothing takes nothing away from them.',
    },
  ],
});
