import { defineProgram } from './define-program';

export const HARD_DATE_PROGRAM = defineProgram({
  id: 'hard-date',
  title: 'A hard date ahead',
  description: 'A week of getting ready for a birthday, anniversary or holiday.',
  audience:
    'A date is coming and you can already feel it. Starting about a week before works well.',
  caution: 'You would rather let the day pass unmarked, or thinking ahead only adds to the dread.',
  days: [
    {
      title: 'The date',
      theme: 'loss',
      text: 'Which day is coming, and how have you noticed it getting closer?',
      guidance:
        'It can show up as poor sleep or a short temper before you have looked at a calendar. Many people find the lead-up as hard as the day. For now, just name it.',
    },
    {
      title: 'How it was',
      theme: 'celebrate',
      text: 'What was this day like before, or how had you pictured it?',
      guidance:
        'Choose one year, real or hoped for, and put in the food, the weather and who was there. If the date only matters because of the loss, pick an earlier day from the same season. You don’t have to go near the worst of it.',
    },
    {
      title: 'The part you dread',
      theme: 'emotions',
      text: 'Which part of that day are you bracing for most?',
      guidance:
        'Dread often gathers around one moment: waking up, an empty chair, nobody mentioning it. Write that moment down and leave it there. The next pages are for planning around it.',
    },
    {
      title: 'What to skip',
      theme: 'healing',
      text: 'What will you let yourself skip, shorten or leave early this year?',
      guidance:
        'Doing it differently once doesn’t decide every year to come. If other people are involved, write the sentence you will use. “I’ll come if I can” is an answer.',
    },
    {
      title: 'Company',
      theme: 'healing',
      text: 'Who do you want to know about the date? Draft them two lines.',
      guidance:
        'People often remember and stay quiet for fear of upsetting you. Say whether you would like company, a message or to be left in peace. Sending it is optional.',
    },
    {
      title: 'A loose plan',
      theme: 'healing',
      text: 'Sketch that morning, afternoon and evening, with room to change your mind.',
      guidance:
        'Include something to eat and somewhere to rest. Then add a second, smaller plan in case you wake up with nothing to give. Keep the day after light too, if you can.',
    },
    {
      title: 'A place for them',
      theme: 'celebrate',
      text: 'Choose one small way to make room for them on the day.',
      guidance:
        'A candle, a walk, a song or a name said aloud is enough. It may become a custom, or happen only this once. However the day goes, it is not a test of love.',
    },
  ],
});
