import { HELPLINE_DIRECTORY_HOST } from '@/content/crisis-lines';

export interface ContactLink {
  url: string;
  /** Shown if `url` does not open. It names no cause: a canceled iOS call also rejects. */
  failureNotice: { title: string; message: string };
}

export function createCallLink(phoneNumber: string): ContactLink {
  return {
    url: `tel:${phoneNumber.replaceAll(' ', '')}`,
    failureNotice: {
      title: `Dial ${phoneNumber} from any phone`,
      message: 'The call didn’t start from here.',
    },
  };
}

export function createTextLink(phoneNumber: string): ContactLink {
  return {
    url: `sms:${phoneNumber.replaceAll(' ', '')}`,
    failureNotice: {
      title: `Text ${phoneNumber} from any mobile phone`,
      message: 'The message didn’t open from here.',
    },
  };
}

export const HELPLINE_DIRECTORY_LINK: ContactLink = {
  url: `https://${HELPLINE_DIRECTORY_HOST}`,
  failureNotice: {
    title: `Visit ${HELPLINE_DIRECTORY_HOST} in any browser`,
    message: 'The page didn’t open from here.',
  },
};

/** Separates the digits, so that a screen reader does not speak them as one quantity. */
export function formatSpokenNumber(phoneNumber: string): string {
  return [...phoneNumber.replaceAll(' ', '')].join(' ');
}
