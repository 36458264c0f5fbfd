export { TabStack as default } from '@/components/shell/navigators';
