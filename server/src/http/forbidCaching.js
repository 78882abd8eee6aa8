/** Keeps responses out of proxies, and out of the phone's HTTP cache, which sign-out does not clear. */
export function forbidCaching(_request, response, next) {
  response.set({ 'Cache-Control': 'no-store', Pragma: 'no-cache' });
  next();
}
