import { useState } from 'react';

import { containsRequestLink } from '../../services/request/readLinkParameters';
import { useServices } from '../useServices';
import { useVerifyStore } from '../useStores';

export type PasteProblem = 'empty' | 'no_link';

export interface PasteLink {
  problem: PasteProblem | undefined;
  pasteLink: () => Promise<void>;
}

export function usePasteLink(): PasteLink {
  const { clipboard } = useServices();
  const openLink = useVerifyStore((state) => state.openLink);
  const [problem, setProblem] = useState<PasteProblem>();

  async function pasteLink(): Promise<void> {
    // iOS gives an empty string when the holder does not allow pasting.
    const text = await clipboard.readText().catch(() => '');
    if (containsRequestLink(text)) return openLink(text);
    setProblem(text.trim() === '' ? 'empty' : 'no_link');
  }

  return { problem, pasteLink };
}
