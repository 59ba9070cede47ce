import which from 'which';

const CHROMIUM_CANDIDATES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

const NO_BACKGROUND_NETWORKING_ARGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
];

/** Chromium reads only the last --disable-features, so this repeats the entries of Playwright's that apply here. */
const DISABLED_FEATURES = [
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  // Each context would otherwise spend over a second of CPU time on its address bar.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

function findChromiumPath(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  for (const candidate of configuredPath ? [configuredPath] : CHROMIUM_CANDIDATES) {
    const executablePath = which.sync(candidate, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new Error(
    configuredPath
      ? `CHROMIUM_PATH is not an executable: ${configuredPath}`
      : 'Chromium was not found on PATH. Install it, or set CHROMIUM_PATH to its executable.',
  );
}

/** Returns Playwright launch options for the Chromium that is installed on this system. */
export function getChromiumLaunchOptions(): { executablePath: string; args: string[] } {
  return {
    executablePath: findChromiumPath(),
    args: [...NO_BACKGROUND_NETWORKING_ARGS, `--disable-features=${DISABLED_FEATURES.join(',')}`],
  };
}
