import type { DeviceStorage } from '@/core/ports/storage';

import { openMmkv } from './openMmkv';

/** A phone's app storage is always there, is never evicted, and has one writer. */
export const deviceStorage: DeviceStorage = {
  open: openMmkv,
  isBlocked: () => false,
  askToPersist: () => undefined,
  onChangedElsewhere: () => () => undefined,
};
