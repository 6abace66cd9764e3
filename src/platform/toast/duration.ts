import type { Toast } from '@/core/ports/platform';

export const SECONDS_SHOWN: Record<Toast['kind'], number> = { done: 2.5, error: 6 };
