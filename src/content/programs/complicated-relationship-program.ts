import { defineProgram } from './define-program';

export const COMPLICATED_RELATIONSHIP_PROGRAM = defineProgram({
  id: 'complicated-relationship',
  title: 'A complicated relationship',
  description: 'Ten days with room for anger, relief and love, in any mix.',
  audience:
    'Things between you were distant, painful or unfinished, and the sympathy cards don’t fit.',
  caution:
    'Memories of them bring panic or flashbacks, or make you feel unsafe. Those are better opened with a counselor beside you.',
  days: [
    {
      title: 'Your terms',
      theme: 'healing',
      text: 'Set your ground rules for these pages. What is allowed, and what is off limits?',
      guidance:
        'You are in charge here. Nothing in these ten days asks you to forgive, to understand or to revisit the worst of it. Add one thing you will do if a page becomes too much.',
    },
    {
      title: 'The plain version',
      theme: 'loss',
      text: 'Describe how things stood between you, without tidying it up.',
      guidance:
        'There is the version you give at work, and there is this one. A few plain facts are enough. You don’t have to build a case to be believed here.',
    },
    {
      title: 'Two portraits',
      theme: 'loss',
      text: 'Who were they to other people, and who were they to you?',
      guidance:
        'It can be lonely to hear someone praised or blamed in ways you don’t recognize. Try two short lists. What others knew doesn’t cancel what you knew.',
    },
    {
      title: 'A piece that doesn’t fit',
      theme: 'celebrate',
      text: 'Is there a moment with them that doesn’t fit with the rest?',
      guidance:
        'It might be a good afternoon in a bad year, or the other way around. One memory doesn’t have to excuse or spoil the others. If there is none, you can write that.',
    },
    {
      title: 'The whole mix',
      theme: 'emotions',
      text: 'List every feeling you have had since, including the ones you don’t say aloud.',
      guidance:
        'Relief, anger, guilt and nothing at all are common after a difficult relationship. So is being sadder than you expected. Put an “and” between them, and let each one stand.',
    },
    {
      title: 'What you needed',
      theme: 'emotions',
      text: 'What did you need from them that never came?',
      guidance:
        'You can name the need without retelling what happened. Go only as far as feels steady. When you finish, stand up, look out a window and notice today’s date.',
    },
    {
      title: 'The hope',
      theme: 'loss',
      text: 'Was some part of you still hoping things would change? Let it speak.',
      guidance:
        'Sometimes the loss is of the chance that it might have been different. That can hurt even when distance was the right choice. If you did that grieving long ago, write about then.',
    },
    {
      title: 'What to tell people',
      theme: 'healing',
      text: 'Draft a short, true reply for the next person who offers sympathy.',
      guidance:
        'Nobody is owed the whole story. “Thank you, it’s a strange time” is a complete answer. Note anyone who could be trusted with the longer one.',
    },
    {
      title: 'Your days now',
      theme: 'healing',
      text: 'Where in your daily life do you feel most free to be yourself?',
      guidance:
        'Today’s page is about you. Think of a place, a person or an hour when you aren’t bracing for anything. If that is rare, describe the nearest you come to it.',
    },
    {
      title: 'Yours to choose',
      theme: 'healing',
      text: 'Of all they handed you, what stays, and what stops with you?',
      guidance:
        'Habits, sayings and ways of loving all get handed over. You can keep some, all or none, and you can change your mind. There is no need to reach a verdict on them.',
    },
  ],
});
