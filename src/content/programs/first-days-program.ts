import { defineProgram } from './define-program';

export const FIRST_DAYS_PROGRAM = defineProgram({
  id: 'first-days',
  title: 'The first days',
  description: 'Seven small questions for when it has only just happened.',
  audience: 'The loss is days or weeks old, and a full sentence can feel like a lot.',
  caution:
    'Writing makes it harder to eat, sleep or get through the hour. Company and rest come first.',
  days: [
    {
      title: 'Where you are',
      theme: 'healing',
      text: 'Where are you sitting right now, and what is within reach?',
      guidance:
        'You don’t have to write about what happened. Name the chair, the cup, the light in the room. A list of three things is a whole entry.',
    },
    {
      title: 'Your body',
      theme: 'healing',
      text: 'What has your body had today: water, food, sleep, air?',
      guidance:
        'Early grief is physical, and it can feel like flu or fear or nothing at all. This is a check-in, with no right answer. If something is missing, a glass of water is a place to begin.',
    },
    {
      title: 'One detail',
      theme: 'celebrate',
      text: 'Put down one small detail about them, so that it is somewhere safe.',
      guidance:
        'Many people are afraid of forgetting, and memory is often foggy at first. One sound, habit or hope is plenty. Once it is written here, you can stop holding it so tightly.',
    },
    {
      title: 'The hardest hour',
      theme: 'loss',
      text: 'Which hour of the day is hardest so far, and what is it like?',
      guidance:
        'It may be waking up, or the moment the house goes quiet. Describe only as much as you can bear, and stop whenever you like. Afterward, put your feet on the floor and look around the room.',
    },
    {
      title: 'Whatever is there',
      theme: 'emotions',
      text: 'Finish this as many times as you like: “Right now I feel…”',
      guidance:
        'Numb counts, and so do furious, calm and hungry. Feelings in these days often arrive out of order or not at all. None of them measures how much this matters to you.',
    },
    {
      title: 'What can wait',
      theme: 'healing',
      text: 'Name one thing that can wait, and one that someone else could do.',
      guidance:
        'There can be a startling amount to do after a loss. Very little of it has to be done today, or by you. People who say “let me know” are often glad to be handed something specific.',
    },
    {
      title: 'What has held',
      theme: 'healing',
      text: 'What has gotten you through these days that you want to keep close?',
      guidance:
        'It could be a person, a blanket, a show you have seen ten times. Write it down so you can find it on a worse day. Nothing needs to be settled because these seven pages end.',
    },
  ],
});
