export { NotFoundScreen as default } from '@/components/shell/error-screens'
