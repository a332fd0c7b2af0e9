const { execFileSync } = require('node:child_process');

/** UTC, the zone furthest ahead of it, and a zone behind it that has daylight saving time. */
const TIME_ZONES = ['UTC', 'Pacific/Kiritimati', 'America/Los_Angeles'];

for (const timeZone of TIME_ZONES) {
  console.log(`TZ=${timeZone}`);
  execFileSync(process.execPath, [require.resolve('jest/bin/jest'), 'src/lib', 'src/store'], {
    env: { ...process.env, TZ: timeZone },
    stdio: 'inherit',
  });
}
