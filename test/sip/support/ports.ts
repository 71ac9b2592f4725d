/** Test files run in parallel, so each Jest worker has its own range of loopback ports. */
const BASE_PORT = 21_000 + Number(process.env.JEST_WORKER_ID ?? 0) * 1000;

export const GATEWAY_SIP_PORT = BASE_PORT;
export const RTPENGINE_CONTROL_PORT = BASE_PORT + 1;
export const RTP_PORT_MIN = BASE_PORT + 500;
export const RTP_PORT_MAX = BASE_PORT + 999;

/** SIPp also binds a few ports above `audioOutput`. */
export const PHONE_PORTS = {
  caller: { sip: BASE_PORT + 10, control: BASE_PORT + 11, audioOutput: BASE_PORT + 100 },
  callee: { sip: BASE_PORT + 20, control: BASE_PORT + 21, audioOutput: BASE_PORT + 200 },
};
