export { BuilderSheet as default } from '@/features/builder/BuilderSheet';
