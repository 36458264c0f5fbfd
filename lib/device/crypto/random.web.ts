import { v4 as uuidv4 } from 'uuid';

// crypto.randomUUID is missing on plain HTTP, as when a phone's browser opens a server on the home network.
export function newId(): string {
  return uuidv4();
}
