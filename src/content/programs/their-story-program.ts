import { defineProgram } from './define-program';

export const THEIR_STORY_PROGRAM = defineProgram({
  id: 'their-story',
  title: 'Their story',
  description: 'Fourteen pages that gather a life, scene by scene.',
  audience:
    'You shared years with someone and want to get them down on paper, as they really were.',
  caution:
    'Remembering still floods you, or most of the memories hurt. “A complicated relationship” has more room for that.',
  days: [
    {
      title: 'The opening line',
      theme: 'celebrate',
      text: 'Introduce them in one sentence that no obituary would print.',
      guidance:
        'This doesn’t have to be complete, fair or in order. Start with something only a person who knew them would say. You can always write another opening later.',
    },
    {
      title: 'Where they began',
      theme: 'celebrate',
      text: 'What do you know about the place and the people they started out with?',
      guidance:
        'Use what you saw, what you were told and what you have pieced together. A street name or a kitchen is enough. Where there are gaps, write the question instead.',
    },
    {
      title: 'Where you come in',
      theme: 'celebrate',
      text: 'Set the first scene you can recall with both of you in it.',
      guidance:
        'It may be the day you met, or a scrap from long ago. Put in where you were and what you noticed. It doesn’t matter if the details have blurred.',
    },
    {
      title: 'A portrait',
      theme: 'celebrate',
      text: 'How would you have picked them out from the far side of a crowd?',
      guidance:
        'Think of a walk, a coat, a way of standing or waving. Photographs miss most of this. If the picture won’t come today, try a sound or a smell.',
    },
    {
      title: 'Their voice',
      theme: 'celebrate',
      text: 'Write a few lines of a typical conversation between you.',
      guidance:
        'Choose an unimportant one, about dinner or the weather. Keep their own words, pauses and gestures. If you mostly understood each other without talking, describe that.',
    },
    {
      title: 'What they loved',
      theme: 'celebrate',
      text: 'What could make them lose all track of time?',
      guidance:
        'People show a lot in what they do when no one is asking. Describe them in the middle of it. You didn’t have to share the enthusiasm.',
    },
    {
      title: 'The one that gets told',
      theme: 'celebrate',
      text: 'Tell the story about them that always gets told, in your own version.',
      guidance:
        'Every life has one that has been worn smooth. Add the part that others leave out, or the part they would have disputed. It is fine to laugh.',
    },
    {
      title: 'A turning point',
      theme: 'celebrate',
      text: 'What choice or change divided their life into before and after?',
      guidance:
        'It might be a move, a meeting, a first day somewhere. Pick one from the living of their life, and leave the end for another time. Say what was different about them afterward.',
    },
    {
      title: 'What they carried',
      theme: 'loss',
      text: 'What was hard for them in life, and how did they carry it?',
      guidance:
        'A true story has its heavy chapters. Write only what you saw or were trusted with, and leave out whatever feels too private. It was not yours to solve, and it isn’t now.',
    },
    {
      title: 'The rough edges',
      theme: 'emotions',
      text: 'What about them drove you up the wall?',
      guidance:
        'People tend to get polished once they are gone, until they are hard to recognize. Putting a flaw back is a way of keeping them real. You may miss it, or you may not.',
    },
    {
      title: 'The unwritten part',
      theme: 'loss',
      text: 'What were they in the middle of, or still looking forward to?',
      guidance:
        'This can be the sorest page, so take it slowly. A half-read book matters here as much as a large plan. You are only noting it, and it doesn’t fall to you to finish.',
    },
    {
      title: 'An ordinary day',
      theme: 'celebrate',
      text: 'Follow them through an unremarkable Tuesday, in a year you choose.',
      guidance:
        'Pick a time when they were most themselves. Go from the first thing they did to the last light switched off. Rest in the dull parts.',
    },
    {
      title: 'Their traces',
      theme: 'healing',
      text: 'Where did a trace of them show up in your own week?',
      guidance:
        'Look for a phrase you used, a way of folding something, an opinion that began as theirs. Small is fine. If you found none this week, write about one you have noticed before.',
    },
    {
      title: 'To pass on',
      theme: 'healing',
      text: 'If someone who never met them could know one thing, what would you choose?',
      guidance:
        'You might look back through these pages first. Choose the thing you would be sorriest to see lost. The story stays open, and you can add to it whenever more comes back.',
    },
  ],
});
