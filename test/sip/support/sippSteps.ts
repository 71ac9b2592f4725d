/**
 * The steps of a SIPp scenario. SIPp replaces each `[keyword]`, and skips a received message that
 * the current step does not expect. Like a careless carrier, each side writes its own number into
 * every field that can hold it.
 */
const OWN_NUMBER = '[$own_number]';

const IDENTIFYING_HEADERS = `Contact: "${OWN_NUMBER}" <sip:${OWN_NUMBER}@[local_ip]:[local_port]>;line=${OWN_NUMBER}
P-Asserted-Identity: <sip:${OWN_NUMBER}@[local_ip]>
X-Carrier-Subscriber: ${OWN_NUMBER}`;

/** Tells the other side to send A-law audio to the test's recorder. */
const SDP_BODY = `Content-Type: application/sdp
Content-Length: [len]

v=0
o=${OWN_NUMBER} 1 1 IN IP4 [local_ip]
s=${OWN_NUMBER}
p=${OWN_NUMBER}
c=IN IP4 [local_ip]
t=0 0
m=audio [recorder_port] RTP/AVP 8
a=rtpmap:8 PCMA/8000
a=ssrc:1 cname:${OWN_NUMBER}`;

/** A proxy of the carrier's asks to stay on the path of later requests. */
const RECORD_ROUTE_HEADER = `Record-Route: <sip:${OWN_NUMBER}@[local_ip]:[local_port];lr>`;
const EMPTY_BODY = 'Content-Length: 0';
const CALLER_ADDRESS = `"${OWN_NUMBER}" <sip:${OWN_NUMBER}@[local_ip]>;tag=caller`;
const PROXY_URI = 'sip:[proxy_number]@[remote_ip]:[remote_port]';

function sendMessage(...lines: string[]): string {
  return `<send><![CDATA[\n${lines.join('\n')}\n\n]]></send>`;
}

/** Resends `sendStep` every 500 ms or more, until the next step receives its message. */
function addRetransmission(sendStep: string): string {
  return sendStep.replace('<send>', '<send retrans="500">');
}

function saveHeader(headerName: string, variableName: string): string {
  return `<ereg search_in="hdr" header="${headerName}:" regexp=".*" assign_to="${variableName}"/>`;
}

/** Saves the values of the first two headers named `headerName`, which are consecutive. */
function saveHeaderPair(headerName: string, firstVariable: string, secondVariable: string): string {
  const line = `${headerName}: *([^[:cntrl:]]*)`;
  return `<ereg search_in="msg" regexp="${line}[[:cntrl:]]+${line}" assign_to="match,${firstVariable},${secondVariable}"/>`;
}

/** The INVITE, its CANCEL and the ACK of its failure share one Via branch. */
function sendInitialRequest(method: string, to: string, ...remainingLines: string[]): string {
  return sendMessage(
    `${method} ${PROXY_URI} SIP/2.0`,
    RECORD_ROUTE_HEADER,
    `Via: SIP/2.0/UDP [local_ip]:[local_port];branch=z9hG4bK-[pid]-${OWN_NUMBER}`,
    `From: ${CALLER_ADDRESS}`,
    to,
    'Call-ID: [call_id]',
    `CSeq: 1 ${method}`,
    ...remainingLines,
  );
}

function sendRequestWithinCall(method: string, sequenceNumber: number, body = EMPTY_BODY): string {
  return sendMessage(
    `${method} [next_url] SIP/2.0`,
    'Via: SIP/2.0/UDP [local_ip]:[local_port];branch=[branch]',
    'Route: [$gateway_route], [$remote_route]',
    'From: [$local_address]',
    'To: [$remote_address]',
    'Call-ID: [call_id]',
    `CSeq: ${sequenceNumber} ${method}`,
    IDENTIFYING_HEADERS,
    body,
  );
}

/** Accepts the request that was received last. */
function replyOk(body = EMPTY_BODY): string {
  return sendMessage(
    `SIP/2.0 200 OK from ${OWN_NUMBER}`,
    ...['Via', 'From', 'To', 'Call-ID', 'CSeq'].map((name) => `[last_${name}:]`),
    IDENTIFYING_HEADERS,
    body,
  );
}

/** Replies to the INVITE of the latest dial, also after its CANCEL. */
function replyToInvite(statusCode: number, body = EMPTY_BODY): string {
  return sendMessage(
    `SIP/2.0 ${statusCode} Reply from ${OWN_NUMBER}`,
    'Via: [$gateway_via]',
    'Via: [$remote_via]',
    RECORD_ROUTE_HEADER,
    'Record-Route: [$gateway_route]',
    'Record-Route: [$remote_route]',
    'From: [$remote_address]',
    'To: [$local_address]',
    'Call-ID: [call_id]',
    'CSeq: 1 INVITE',
    IDENTIFYING_HEADERS,
    body,
  );
}

function playAudio(fileName: string): string {
  return `<nop><action><exec rtp_stream="${fileName},-1,8"/><exec rtp_stream="resume"/></action></nop>`;
}

function pause(durationMs: number): string {
  return `<pause milliseconds="${durationMs}"/>`;
}

function awaitFailure(statusCode: number): string {
  return `<recv response="${statusCode}"/>${sendInitialRequest('ACK', '[last_To:]', EMPTY_BODY)}`;
}

const sharedSteps = {
  pause,
  /** Renegotiates the audio session in mid-call, as hold and session timers do. */
  refreshSession: `${sendRequestWithinCall('INVITE', 2, SDP_BODY)}<recv response="200"/>${sendRequestWithinCall('ACK', 2)}`,
  acceptRefresh: `<recv request="INVITE"/>${replyOk(SDP_BODY)}<recv request="ACK"/>`,
  hangUp: `${sendRequestWithinCall('BYE', 3)}<recv response="200"/>`,
  awaitHangUp: `<recv request="BYE"/>${replyOk()}`,
};

export const caller = {
  ...sharedSteps,
  dial: `<nop><action><assignstr assign_to="own_number" value="[caller_number]"/></action></nop>
    ${sendInitialRequest('INVITE', `To: <${PROXY_URI}>`, IDENTIFYING_HEADERS, SDP_BODY)}`,
  awaitRingback: '<recv response="180"/>',
  awaitAnswer: `<recv response="200" rrs="true"><action>
      ${saveHeaderPair('Record-Route', 'remote_route', 'gateway_route')}
      ${saveHeader('From', 'local_address')}
      ${saveHeader('To', 'remote_address')}
    </action></recv>${sendRequestWithinCall('ACK', 1)}`,
  speak: playAudio('callerSpeech.raw'),
  awaitAnnouncement: '<recv response="183"/>',
  awaitRejection: awaitFailure(486),
  cancel: `${sendInitialRequest('CANCEL', `To: <${PROXY_URI}>`, EMPTY_BODY)}${awaitFailure(487)}`,
};

/** The trunk's outgoing side: it stands for the owner, then for each emergency contact. */
export const callee = {
  ...sharedSteps,
  awaitCall: `<recv request="INVITE" rrs="true"><action>
      <ereg search_in="msg" regexp="[+]?[0-9]{10,}" assign_to="own_number"/>
      ${saveHeaderPair('Via', 'gateway_via', 'remote_via')}
      ${saveHeaderPair('Record-Route', 'gateway_route', 'remote_route')}
      ${saveHeader('From', 'remote_address')}
      <assignstr assign_to="local_address" value="sip:${OWN_NUMBER}@trunk.example;tag=callee"/>
    </action></recv>`,
  ring: replyToInvite(180),
  playCarrierMessage: `${replyToInvite(183, SDP_BODY)}${playAudio('carrierMessage.raw')}`,
  answer: `${addRetransmission(replyToInvite(200, SDP_BODY))}<recv request="ACK"/>`,
  /** Answers a cancelled dial, which the gateway does not acknowledge. */
  answerLate: replyToInvite(200, SDP_BODY),
  speak: playAudio('calleeSpeech.raw'),
  stopAudio: '<nop><action><exec rtp_stream="pause"/></action></nop>',
  replyBusy: replyToInvite(486),
  replyUnreachable: replyToInvite(480),
  decline: replyToInvite(603),
  awaitCancel: `<recv request="CANCEL"/>${replyOk()}`,
  confirmCancel: replyToInvite(487),
};

export function buildScenario(steps: string[]): string {
  const xml = steps.join('\n');
  // SIPp refuses a variable that is assigned and never read, unless it is listed here.
  const variableNames = [...xml.matchAll(/assign_to="([\w,]+)"/g)].map(([, name]) => name);
  return `<?xml version="1.0"?><scenario>\n${xml}\n<Reference variables="${variableNames.join()}"/></scenario>`;
}
