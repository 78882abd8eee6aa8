import { parseWorkspaceAddress } from './parseWorkspaceAddress';

const RELEASE_CONFIG = { apiBaseUrl: 'https://parafa.example', isHttpAllowed: false };

test.each([
  [' Nowak-Meble ', 'https://parafa.example'],
  ['nowak-meble@obieg.nowak.example', 'https://obieg.nowak.example'],
  ['nowak-meble@obieg.nowak.example:8443', 'https://obieg.nowak.example:8443'],
  ['nowak-meble@https://obieg.nowak.example/', 'https://obieg.nowak.example'],
])('reads %j as a workspace on %s', (text, baseUrl) => {
  expect(parseWorkspaceAddress(text, RELEASE_CONFIG)).toEqual({
    workspace: 'nowak-meble',
    baseUrl,
  });
});

test.each([
  ['', 'required'],
  ['nowak meble', 'invalid_workspace'],
  ['nowak-meble@', 'invalid_workspace'],
  ['nowak-meble@http://obieg.nowak.example', 'https_required'],
])('rejects %j with %s', (text, errorCode) => {
  expect(parseWorkspaceAddress(text, RELEASE_CONFIG)).toEqual({ errorCode });
});

test('refuses a default server without TLS in a release build', () => {
  const config = { ...RELEASE_CONFIG, apiBaseUrl: 'http://parafa.example' };

  expect(parseWorkspaceAddress('nowak-meble', config)).toEqual({ errorCode: 'https_required' });
});

test('asks for a host when the build has no default server', () => {
  const config = { ...RELEASE_CONFIG, apiBaseUrl: null };

  expect(parseWorkspaceAddress('nowak-meble', config)).toEqual({ errorCode: 'host_required' });
});
