import { createSocket, type Socket } from 'node:dgram';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { LOOPBACK_HOST } from '../../../dev/addresses';

export async function bindUdpSocket(address = LOOPBACK_HOST): Promise<Socket> {
  const socket = createSocket('udp4').bind(0, address);
  await once(socket, 'listening');
  return socket;
}

/** Sends one datagram to a loopback port. Returns the reply, or `undefined` if none arrives. */
export async function exchangeDatagram(
  port: number,
  text: string,
  { sourceAddress = LOOPBACK_HOST, timeoutMs = 1000 } = {},
): Promise<string | undefined> {
  const socket = await bindUdpSocket(sourceAddress);
  socket.send(text, port, LOOPBACK_HOST);
  const reply = await Promise.race([
    once(socket, 'message'),
    sleep(timeoutMs, undefined, { ref: false }),
  ]);
  socket.close();
  return reply?.[0].toString();
}
