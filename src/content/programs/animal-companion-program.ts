import { defineProgram } from './define-program';

export const ANIMAL_COMPANION_PROGRAM = defineProgram({
  id: 'animal-companion',
  title: 'An animal companion',
  description: 'Eight days for the friend who was part of every ordinary hour.',
  audience:
    'You are missing an animal, of any kind or size, and want somewhere that takes it seriously.',
  caution:
    'Their last day is all you can see for now. “The first days” stays closer to the present.',
  days: [
    {
      title: 'The quiet',
      theme: 'loss',
      text: 'What does home sound like without them?',
      guidance:
        'You may still be listening for paws, wings or a bowl being nudged. An animal is woven through the whole day, so the gaps are everywhere. Nobody here will say it was only a pet.',
    },
    {
      title: 'How you met',
      theme: 'celebrate',
      text: 'Tell how the two of you found each other, and who did the choosing.',
      guidance:
        'Put in how small or scruffy or suspicious they were. Add how they got their name, and all the sillier names that followed.',
    },
    {
      title: 'Their ways',
      theme: 'celebrate',
      text: 'List their house rules, as they would have written them.',
      guidance:
        'Think of the spot that was theirs, the right time for dinner and the sworn enemies. You knew this character better than anyone did. It is fine if this one makes you laugh.',
    },
    {
      title: 'What they saw you through',
      theme: 'celebrate',
      text: 'Which stretch of your life did they keep you company through?',
      guidance:
        'Animals are there for moves, breakups and long nights that no one else sees. Describe what they did when you were low. Some of what you miss may be that time as well.',
    },
    {
      title: 'What weighs on you',
      theme: 'emotions',
      text: 'Set down what weighs on you, then three ways you cared for them.',
      guidance:
        'Looking after an animal means making choices for someone who can’t tell you what they want. Many people are left with doubts, however much they did. Keep the first part brief, and give the ordinary care its full length.',
    },
    {
      title: 'Who understands',
      theme: 'emotions',
      text: 'Who understands what they were to you, and what would you tell the rest?',
      guidance:
        'There is rarely a funeral or a day off for this. Grief follows the bond, whatever the species. Say it here at its true size.',
    },
    {
      title: 'Their hour',
      theme: 'healing',
      text: 'Which part of your routine was theirs, and what would you like to do with it now?',
      guidance:
        'You might keep the walk, or sit with a drink at feeding time. Their things can stay where they are for as long as you like. Whether there is ever another animal is nobody’s business but yours.',
    },
    {
      title: 'Their best day',
      theme: 'celebrate',
      text: 'Give them their perfect day, from breakfast to the last nap.',
      guidance:
        'Include the forbidden food and the best patch of sun. Then choose one thing from it to keep, such as a place to visit or a way of greeting the morning. This page is here whenever you want to see them happy.',
    },
  ],
});
