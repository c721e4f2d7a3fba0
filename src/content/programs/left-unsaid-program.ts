import { defineProgram } from './define-program';

export const LEFT_UNSAID_PROGRAM = defineProgram({
  id: 'left-unsaid',
  title: 'Things left unsaid',
  description: 'Seven short letters. The next one waits until you are ready.',
  audience:
    'There was no goodbye, or not enough of one, and you keep talking to them in your head.',
  caution:
    'Speaking to them directly feels frightening, or leaves you blaming yourself for hours afterward.',
  days: [
    {
      title: 'An ordinary day',
      theme: 'loss',
      text: 'Tell them about an ordinary day they missed.',
      guidance:
        'Begin with whatever you used to call them. Keep to small news: the weather, the neighbors, what you ate. The larger things have letters of their own.',
    },
    {
      title: 'Do you remember',
      theme: 'celebrate',
      text: 'Begin a letter with “Do you remember when…” and give your side of it.',
      guidance:
        'Choose a moment you were both there for. Tell them something about it that you never mentioned at the time. It can be as short as a postcard.',
    },
    {
      title: 'Thank you',
      theme: 'celebrate',
      text: 'Is there something you would thank them for now?',
      guidance:
        'Some things only become visible later. Be specific about what they did and what it changed. If no thanks come today, you can tell them that instead.',
    },
    {
      title: 'The unsendable one',
      theme: 'emotions',
      text: 'Say the thing you held back, just as it sounds in your head.',
      guidance:
        'It might be anger, or love, or a question you never got to ask. No one will read this, so it doesn’t have to be fair. Stop when you have had enough, and take a few slow breaths.',
    },
    {
      title: 'Sorry',
      theme: 'emotions',
      text: 'Is there a “sorry” to give them, or one you are still waiting for?',
      guidance:
        'Nearly every relationship leaves one or the other. If it is yours to give, write it once, and remember that you didn’t know then what you know now. If it was theirs, you owe no forgiveness.',
    },
    {
      title: 'How you really are',
      theme: 'healing',
      text: 'They ask how you are really doing. Give them the honest answer.',
      guidance:
        'Skip the version you give everyone else. Tell them what you are eating, how you are sleeping and who has been kind. Include anything that is going all right.',
    },
    {
      title: 'For now',
      theme: 'healing',
      text: 'What do you want to keep telling them about? Sign off just for now.',
      guidance:
        'This doesn’t have to be a goodbye. Many people go on writing to someone for years, on birthdays or on no day in particular. End it the way you always did.',
    },
  ],
});
