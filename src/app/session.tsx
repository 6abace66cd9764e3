export { SessionRoute as default } from '@/features/session/SessionRoute';
