export { freePort } from '../../support/ports';
export * from './engines';
export { skipWithout } from './postgres';
export * from './server';
