export * from './engines';
export { freePort, skipWithout } from './postgres';
export * from './server';
