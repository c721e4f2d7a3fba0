import { defineProgram } from './define-program';

export const LIVING_DIFFERENTLY_PROGRAM = defineProgram({
  id: 'living-differently',
  title: 'Living differently',
  description: 'Ten days on routines, people and who you are now.',
  audience: 'Months or years have passed, and you are living a life that you didn’t choose.',
  caution:
    'The loss is very new, or looking ahead feels like being hurried. “The first days” asks for less.',
  days: [
    {
      title: 'The shape of a day',
      theme: 'healing',
      text: 'Map your day as it is now, from waking up to lights out.',
      guidance:
        'Write the real one, including the cereal for dinner. Nothing here is a plan for improving you. It is only a look at where you are living from.',
    },
    {
      title: 'What was theirs',
      theme: 'celebrate',
      text: 'Which corner of everyday life had their stamp on it?',
      guidance:
        'Think of a job they always did, a weekly call, a particular seat. Describe how it went when they were here. You may only have noticed it once it stopped.',
    },
    {
      title: 'Who you were',
      theme: 'celebrate',
      text: 'Which side of you came out only around them?',
      guidance:
        'We are a little different with everyone, and you can miss that version of yourself too. Describe how that person talked or behaved. There is no need to decide what becomes of them.',
    },
    {
      title: 'The other losses',
      theme: 'loss',
      text: 'List the smaller losses that came along behind the big one.',
      guidance:
        'They might be money, friends, a home, a plan, someone to tell. It isn’t petty to mind about these. Put a mark beside the one that gets the least sympathy.',
    },
    {
      title: 'The pull both ways',
      theme: 'emotions',
      text: 'Is there a change you want that feels like leaving them behind?',
      guidance:
        'It could be repainting a room, enjoying a trip or caring for someone new. Give one line to the part of you that wants it and one to the part that doesn’t. Nothing has to be decided today.',
    },
    {
      title: 'What you have learned',
      theme: 'healing',
      text: 'What can you do now that you never asked to learn?',
      guidance:
        'It may be the taxes, the cooking or walking into a room alone. You can be proud of it and still wish you had never needed to. Half-learned things count.',
    },
    {
      title: 'Your people',
      theme: 'healing',
      text: 'Who is in your life now, and who is easiest to be around?',
      guidance:
        'Loss often rearranges an address book. Some people drift, and others turn up from nowhere. If the list is short, describe the kind of company you would like.',
    },
    {
      title: 'One hour',
      theme: 'healing',
      text: 'Pick one empty stretch of your week. What might make it a little kinder?',
      guidance:
        'Sunday afternoons and the hour after work are common ones. Think small: the radio, a bath, a reason to go outside. Treat it as something to try once.',
    },
    {
      title: 'A small wish',
      theme: 'healing',
      text: 'Name something you would like to do or see before next season ends.',
      guidance:
        'A faint “maybe” is enough. It doesn’t have to honor them or mean anything. If nothing comes, write about something you used to like.',
    },
    {
      title: 'What comes along',
      theme: 'celebrate',
      text: 'What place would you like them to have in the life you are making?',
      guidance:
        'They might be in your thoughts every day, or in one recipe, or on one date a year. That place can shift as you do. Describe what feels right for now.',
    },
  ],
});
