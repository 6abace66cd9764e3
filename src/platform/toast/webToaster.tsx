import * as burnt from 'burnt';
import { Toaster } from 'burnt/web';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';

import type { Toast } from '@/core/ports/platform';

import { SECONDS_SHOWN } from './duration';

const root = createRoot(document.body.appendChild(document.createElement('div')));
flushSync(() =>
  root.render(
    <Toaster
      position="top-center"
      theme="system"
      toastOptions={{ style: { fontFamily: 'JazzText, system-ui', fontSize: 15, pointerEvents: 'none' } }}
    />,
  ),
);

export function showToast({ title, kind }: Toast): void {
  void burnt.toast({ title, preset: kind, duration: SECONDS_SHOWN[kind] });
}
