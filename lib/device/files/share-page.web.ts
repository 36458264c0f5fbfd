import { shareFile } from './share-file';

/** A browser makes a PDF only from its own print dialog, so the page is downloaded as it is. */
export async function sharePage(name: string, html: string): Promise<void> {
  await shareFile({ name: `${name}.html`, mimeType: 'text/html', content: html });
}
