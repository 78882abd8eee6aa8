import { once } from 'node:events';
import net from 'node:net';

async function bindAndRelease(port, host) {
  const server = net.createServer();
  await once(server.listen(port, host), 'listening');
  const boundPort = server.address().port;
  await once(server.close(), 'close');
  return boundPort;
}

export function findFreePort() {
  return bindAndRelease(0, '127.0.0.1');
}

/** Reads the port from the environment variable `variableName`, and checks that it is free. */
export async function readFreePort(variableName, defaultPort) {
  const value = process.env[variableName] || defaultPort;
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error(`${variableName}=${value} is not a port number from 1 to 65535.`);
  }
  try {
    return await bindAndRelease(port);
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(
      `Port ${port} is in use. Stop the process that holds it, or set ${variableName} to another port.`,
    );
  }
}
