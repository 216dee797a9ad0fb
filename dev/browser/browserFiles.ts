import type { ExternalFile } from '../fakes/FakeFileStorage';

export async function readExternalFile(file: File): Promise<ExternalFile> {
  return {
    fileName: file.name,
    mimeType: file.type || undefined,
    content: new Uint8Array(await file.arrayBuffer()),
  };
}

/** Opens the browser's file dialog. Resolves to an empty list on cancellation. */
export async function chooseFiles(
  options: { accept?: string; multiple?: boolean } = {},
): Promise<ExternalFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Promise.all([...(input.files ?? [])].map(readExternalFile));
}

export function downloadFile(fileName: string, content: Uint8Array): void {
  const href = URL.createObjectURL(new Blob([content.slice()]));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}
