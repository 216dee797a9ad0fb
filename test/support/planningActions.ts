import { pressButton } from './pressButtons';

export async function openBriefInput(page) {
  await page.getByRole('tab', { name: 'To-dos' }).click();
  await pressButton(page, 'To-do options');
  await pressButton(page, 'Break it down');
}

export async function attachBrief(page, fileName, bytes) {
  await openBriefInput(page);
  await page.evaluate(
    (file) =>
      window.preview.services.filePicker.queueFile({
        ...file,
        content: new Uint8Array(file.content),
      }),
    { fileName, content: [...bytes] },
  );
  await pressButton(page, 'Attach the brief');
}
