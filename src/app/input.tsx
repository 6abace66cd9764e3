export { InputScreen as default } from '@/features/settings/InputScreen';
