export { useReachQuestion as AlertReachBanner } from './useReachQuestion';
