import axios from 'axios';

const REDIRECT_STATUSES = [302, 303];

/** Submits the hosted sign-in form as a user would, without a browser. */
export function createFakeAuthSession(httpOptions) {
  let credentials = null;

  return {
    redirectUri: 'app.parafa.mobile:/auth/callback',
    async open(url) {
      if (!credentials) return null;
      const { origin, pathname, searchParams } = new URL(url);
      const form = new URLSearchParams({ ...Object.fromEntries(searchParams), ...credentials });
      const response = await axios.post(`${origin}${pathname}`, form.toString(), {
        ...httpOptions,
        headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
        maxRedirects: 0,
        validateStatus: null,
      });
      return REDIRECT_STATUSES.includes(response.status) ? response.headers.location : null;
    },

    /** @param {{ email: string, password: string } | null} nextCredentials */
    setCredentials(nextCredentials) {
      credentials = nextCredentials;
    },
  };
}
