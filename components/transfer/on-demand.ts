// Account, Setup and Welcome load this one module with `import()`. On the web, whatever two routes import directly is
// added to the script that Today waits for, and the ZIP and CSV libraries do not belong there.
export { BackupRows } from './BackupRows';
export { FileSheet, RestoreButton } from './FileSheet';
