import type { AskMode } from '@/core/drills/drill';
import { sessionPath } from '@/core/drills/link';

import { report } from './errorLog';
import { platform } from './platform';

export async function shareDrill(cardIds: readonly string[], ask: AskMode): Promise<void> {
  const { files, toast } = platform();
  try {
    const how = await files.shareLink(sessionPath(cardIds, ask));
    if (how === 'copied') toast({ kind: 'done', title: 'Link copied' });
  } catch (error) {
    report(error, { area: 'sharing' });
    toast({ kind: 'error', title: 'Couldn’t share the link. Allow the clipboard and try again.' });
  }
}
