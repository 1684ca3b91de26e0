export { NotFoundScreen as default } from '@/screens/error-screens';
