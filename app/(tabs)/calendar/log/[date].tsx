// The Wear Log again, inside this tab's stack, so that Back from it returns to the calendar.
export { default } from '../../(today)/log/[date]';
