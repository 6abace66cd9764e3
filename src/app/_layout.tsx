import { createPlatform } from '@/platform/createPlatform';
import { report } from '@/state/errorLog';
import { startApp } from '@/state/startApp';

startApp(createPlatform(report));

export { AppStack as default } from '@/features/shell/AppStack';
export { Crash as ErrorBoundary } from '@/features/shell/Crash';
