import { pipeline } from 'node:stream/promises';

/** An error in `stream` closes the connection, so a client never takes a partial body for the whole. */
export async function sendStream(response, stream) {
  try {
    await pipeline(stream, response);
  } catch (error) {
    const isCancelledByClient = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!isCancelledByClient) throw error;
  }
}
