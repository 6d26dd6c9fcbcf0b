import { defineConfig } from '@playwright/test';
import { ensureChromium } from '../../scripts/chromium';

const PORT = 4317;

export default defineConfig({
  outputDir: '../../build/browser-tests',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 600_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 1280, height: 800 },
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: ensureChromium() },
  },
  webServer: {
    command: `npm run preview -- --port ${PORT} --strictPort`,
    cwd: '../..',
    port: PORT,
    timeout: 1_800_000,
  },
});
