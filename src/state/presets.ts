import type { Drill } from '@/core/drills/drill';
import { BUILT_IN_PRESETS, drillOf, type Preset, tidyName } from '@/core/drills/presets';

import { platform } from './platform';
import { loadSchema } from './storage/loadSchema';
import { commit, user } from './user';

export function presetById(id: string | undefined): Preset | undefined {
  return [...BUILT_IN_PRESETS, ...user.now.presets].find((preset) => preset.id === id);
}

/** Saves a new preset, or changes `existing`. A name that is taken gets a number. */
export async function savePreset(name: string, drill: Drill, existing?: Preset): Promise<void> {
  const { clock, newId, toast } = platform();
  const now = clock.now();
  const preset = (await loadSchema()).preset({
    ...drillOf(drill),
    id: existing?.id ?? newId(),
    name: tidyName(name),
    builtIn: existing?.builtIn ?? false,
    createdAt: existing?.createdAt ?? now,
    updatedAt: now,
  });
  commit({ type: 'presetSaved', preset });
  const savedName = presetById(preset.id)?.name;
  toast({
    kind: 'done',
    title: savedName === preset.name ? 'Preset saved' : `Preset saved as “${savedName}”`,
  });
}

export function deletePreset(id: string): void {
  commit({ type: 'presetDeleted', id });
  platform().toast({ kind: 'done', title: 'Preset deleted' });
}
