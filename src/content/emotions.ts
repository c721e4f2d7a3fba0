/** Mood logs store these words. The first `SUGGESTED_EMOTION_COUNT` are offered on the check-in. */
export const EMOTIONS: readonly string[] = [
  'Longing',
  'Tired',
  'Numb',
  'Sad',
  'Lonely',
  'Angry',
  'Guilty',
  'Relieved',
  'Envious',
  'Anxious',
  'Overwhelmed',
  'Regretful',
  'Foggy',
  'Restless',
  'Tender',
  'Grateful',
  'Loved',
  'Calm',
  'Hopeful',
  'Glad',
];

export const SUGGESTED_EMOTION_COUNT = 3;
