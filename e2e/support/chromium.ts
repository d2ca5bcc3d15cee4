import { execSync } from 'node:child_process';
import { chromium } from 'playwright-core';

const FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
  '--allow-loopback-in-peer-connection',
];

/**
 * The system's Chromium, kept from calling out, with a made-up camera and microphone. The headless shell is preferred,
 * because the full browser draws its own toolbar for every profile.
 */
export const launchChromium = (moreFlags: string[] = []) =>
  chromium.launch({
    executablePath:
      process.env.CHROMIUM ?? execSync('command -v chromium-headless-shell || command -v chromium').toString().trim(),
    args: [...FLAGS, ...moreFlags],
  });
