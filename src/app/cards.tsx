export { CellSheet as default } from '@/features/progress/CellSheet';
