export { AfterTapLink as default } from '@/components/alerts/Arrivals';
