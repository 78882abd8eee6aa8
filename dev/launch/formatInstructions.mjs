import {
  DEMO_WORKSPACE,
  EMPTY_WORKSPACE,
  LOGIN_PEOPLE,
  TEST_PASSWORD,
} from '../server/testLogins.mjs';

export function formatInstructions({ lanAddress, apiPort, metroPort }) {
  const logins = Object.entries(LOGIN_PEOPLE).map(
    ([key, { email, displayName }]) => `  ${key.padEnd(11)}${email} (${displayName})`,
  );
  return `
Parafa is running. Ctrl-C stops it.

  Preview    http://localhost:${metroPort}/preview.html
  Phone      Install a development build once (npx expo run:android --device, or run:ios).
             On the same network, open it and enter http://${lanAddress}:${metroPort}
  Server     http://${lanAddress}:${apiPort}

Test logins
  workspace  ${DEMO_WORKSPACE} (demo company) or ${EMPTY_WORKSPACE} (no records)
${logins.join('\n')}
  password   ${TEST_PASSWORD}

To start over with new demo data: npm run dev -- --reset
`;
}
