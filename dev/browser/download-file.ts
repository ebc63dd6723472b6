import type { CsvFile } from '@/lib/services';

/** The browser's stand-in for the share sheet. */
export async function downloadCsvFile({ name, text }: CsvFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
