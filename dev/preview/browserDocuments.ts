import type {
  DocumentPicker,
  FileService,
  PdfRenderer,
  SharingService,
} from '../../src/services/types';

/** Stores the HTML in place of a PDF; sharing that file opens the browser's print dialog. */
export function createBrowserPdfRenderer(files: FileService, createId: () => string): PdfRenderer {
  return {
    async render(html) {
      const fileUri = files.joinPath(files.cacheDirectory, 'Print', `${createId()}.pdf`);
      await files.write(fileUri, html);
      return fileUri;
    },
  };
}

function openForPrinting(html: string): void {
  const url = URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' }));
  const printWindow = window.open(url);
  if (!printWindow) throw new Error('The browser blocked the print window');
  printWindow.addEventListener('load', () => printWindow.print());
}

function downloadFile(fileName: string, content: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = fileName;
  link.click();
}

export function createBrowserSharing(files: FileService): SharingService {
  return {
    async share(fileUri, { mimeType }) {
      const text = await files.readText(fileUri);
      if (mimeType === 'application/pdf') {
        openForPrinting(text);
      } else {
        const fileName = decodeURIComponent(fileUri.slice(fileUri.lastIndexOf('/') + 1));
        downloadFile(fileName, new Blob([text], { type: mimeType }));
      }
    },
  };
}

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

export function createBrowserDocumentPicker(files: FileService): DocumentPicker {
  return {
    async pickDocument() {
      const file = await chooseFile();
      if (!file) return null;
      const uri = files.joinPath(files.cacheDirectory, 'DocumentPicker', file.name);
      await files.write(uri, new Uint8Array(await file.arrayBuffer()));
      return { uri, sizeBytes: file.size };
    },
  };
}
