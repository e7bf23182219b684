import type { Page } from '@playwright/test';

/** The exact messages that libraries print only in a browser. Each names its source. */
const ALLOWED_MESSAGES = [
  // LiteRT always probes WebGPU, which its WebAssembly backend does not use.
  'Failed to create default WebGPU device: Error: No GPU adapter found.',
  'No available adapters.',
];

/** Appends console errors and warnings, uncaught errors, and requests to another host to `problems`. */
export async function collectPageProblems(
  page: Page,
  problems: string[],
): Promise<void> {
  const { origin } = new URL(process.env.PREVIEW_URL ?? '');

  page.on('console', (message) => {
    const type = message.type();
    const [firstLine] = message.text().split('\n');
    if (
      (type === 'error' || type === 'warning') &&
      !ALLOWED_MESSAGES.includes(firstLine)
    ) {
      problems.push(`console ${type}: ${message.text()}`);
    }
  });
  page.on('pageerror', (error) =>
    problems.push(`uncaught error: ${error.stack ?? error.message}`),
  );
  page.on('websocket', (socket) =>
    problems.push(`WebSocket to ${socket.url()}`),
  );
  await page.route(
    (url) => url.origin !== origin,
    (route) => {
      problems.push(`request to ${route.request().url()}`);
      return route.fulfill({ status: 204 });
    },
  );
}
