import { preview } from 'vite';

export const PHONE = { width: 360, height: 740 };

/** Serves the built preview on localhost while a task runs. */
export async function withPreview(
  task: (baseURL: string) => Promise<void>,
): Promise<void> {
  const server = await preview({ configFile: 'dev/vite.config.mts' });
  await task(`${server.resolvedUrls?.local[0]}`).finally(() => server.close());
}
