import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const CONFIG_FILE = path.join(__dirname, '../../../dev/vite.config.mts');

/**
 * Playwright's global setup. It builds the preview once and serves it on a free
 * port, so that neither an edit nor another run affects this run.
 */
export default async function servePreview() {
  // React reports its warnings only in a development build.
  process.env.NODE_ENV = 'development';
  const { build, preview } = await import('vite');
  const outputDirectory = await mkdtemp(
    path.join(tmpdir(), 'clockface-preview-'),
  );
  const deleteOutput = () => rm(outputDirectory, { recursive: true });
  const config = {
    build: {
      minify: false,
      outDir: outputDirectory,
      reportCompressedSize: false,
    },
    configFile: CONFIG_FILE,
    logLevel: 'error',
    mode: 'development',
    preview: { port: 0 },
  } as const;

  try {
    await build(config);
  } catch (error) {
    await deleteOutput();
    throw error;
  }
  const server = await preview(config);
  process.env.PREVIEW_URL = server.resolvedUrls?.local[0];

  return async () => {
    await server.close();
    await deleteOutput();
  };
}
