import { getAthleteCameraFeed, type AthleteScript } from '@formcoach/athlete';
import { test } from './fixtures';

/** Makes Chromium's camera show the drawn athlete. Call it at the top level of a spec file. */
export function enableFakeCamera(script: AthleteScript): void {
  test.use({
    permissions: ['camera'],
    launchOptions: async ({ launchOptions }, use) => {
      const feedPath = await getAthleteCameraFeed(script);
      const cameraArgs = [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${feedPath}`,
      ];
      await use({ ...launchOptions, args: [...launchOptions.args, ...cameraArgs] });
    },
  });
}
