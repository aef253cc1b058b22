import {join} from 'node:path';
import {ROOT_DIRECTORY} from '@servitakt/dev/environment/settings';
import type {App} from './App';

export const IMAGE_PATH = join(ROOT_DIRECTORY, 'mobile/assets/icon.png');

/** Attaches the image at `IMAGE_PATH` in the composer. */
export async function attachImage(app: App): Promise<void> {
  await app.tapButton(app.t('attachments.attach'));
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.tapRow(app.t('attachments.sources.library'));
  await (await fileChooser).setFiles(IMAGE_PATH);
  await app
    .getButton(app.t('attachments.remove', {name: 'icon.png'}))
    .waitFor();
}
