import * as burnt from 'burnt';

import type { Toast } from '@/core/ports/platform';

import { SECONDS_SHOWN } from './duration';

export function toast({ title, kind }: Toast): void {
  void burnt.toast({ title, preset: kind, duration: SECONDS_SHOWN[kind] });
}
