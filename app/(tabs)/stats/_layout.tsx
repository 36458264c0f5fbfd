export { TabStack as default } from '@/components/shell/TabStack';

export const unstable_settings = { anchor: 'index' };
