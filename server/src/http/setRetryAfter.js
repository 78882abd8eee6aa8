export function setRetryAfter(request, response) {
  const remainingSeconds = Math.ceil((request.rateLimit.resetTime - Date.now()) / 1000);
  response.set('Retry-After', String(Math.max(remainingSeconds, 1)));
}
