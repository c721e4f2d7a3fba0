import { addDays, type CalendarDate } from '@/domain/calendar-date';
import type { LovedOne } from '@/domain/loved-one';

export const MARGARET_ID = '0000a001-5b1e-4c0a-9d55-7c1f00000001';
export const BISCUIT_ID = '0001a002-5b1e-4c0a-9d55-7c1f00000002';

export function createSampleLovedOnes(currentDate: CalendarDate): LovedOne[] {
  return [
    {
      id: MARGARET_ID,
      name: 'Margaret Ellis',
      relationship: 'Mom',
      birthDate: '1951-03-04',
      deathDate: addDays(currentDate, -104),
      coverPhotoPath: null,
    },
    {
      id: BISCUIT_ID,
      name: 'Biscuit',
      relationship: 'Our dog',
      birthDate: '2009-05-17',
      deathDate: '2023-08-02',
      coverPhotoPath: null,
    },
  ];
}
