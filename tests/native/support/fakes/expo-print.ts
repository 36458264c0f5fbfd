import { randomUUID } from 'node:crypto';

import { putFile } from './expo-file-system';

/** Like the real module, it leaves its PDF in the cache under a random name. The "PDF" holds the page's source. */
export async function printToFileAsync({ html = '' } = {}) {
  return {
    uri: putFile(`file:///app/Caches/Print/${randomUUID()}.pdf`, Buffer.from(`%PDF-${html}`)),
    numberOfPages: 1,
  };
}
