import { servePreview } from '@zaure/dev/scripts/servePreview';
import { createTemplateDatabase, deleteTemporaryData } from '@zaure/dev/server/temporaryServer';
import { getListeningPort } from '@zaure/server/lib/listeningPort';

/**
 * Creates the template database and serves the preview, and returns their teardown. Setting
 * TEMPLATE_DATABASE_URL or PREVIEW_URL reuses an existing one.
 */
export async function setUpBrowserRun(seedData) {
  const templateUrl = process.env.TEMPLATE_DATABASE_URL
    ? undefined
    : await createTemplateDatabase(seedData);
  const previewServer = process.env.PREVIEW_URL ? undefined : await servePreview();
  process.env.TEMPLATE_DATABASE_URL ??= templateUrl;
  process.env.PREVIEW_URL ??= `http://127.0.0.1:${getListeningPort(previewServer)}`;

  return async () => {
    previewServer?.close();
    if (templateUrl) await deleteTemporaryData(templateUrl);
  };
}
