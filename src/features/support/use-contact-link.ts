import { openURL } from 'expo-linking';
import { useState } from 'react';

import type { ContactLink } from './contact-links';

interface ContactLinkOpener {
  openLink: (link: ContactLink) => void;
  /** The notice of the last link, if it did not open. */
  failureNotice: ContactLink['failureNotice'] | null;
}

export function useContactLink(): ContactLinkOpener {
  const [failureNotice, setFailureNotice] = useState<ContactLinkOpener['failureNotice']>(null);

  function openLink(link: ContactLink): void {
    setFailureNotice(null);
    openURL(link.url).catch(() => setFailureNotice(link.failureNotice));
  }

  return { openLink, failureNotice };
}
