import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { shareFile } from './share-file';

/** In points. iOS takes margins from here, and Android from the page's own `@page` rule. */
const MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

/** Shares a printable page as a PDF. `name` has no extension. */
export async function sharePage(name: string, html: string): Promise<void> {
  const printed = new File((await printToFileAsync({ html, margins: MARGINS })).uri);
  const content = await printed.bytes().finally(() => printed.delete());
  await shareFile({ name: `${name}.pdf`, mimeType: 'application/pdf', content });
}
