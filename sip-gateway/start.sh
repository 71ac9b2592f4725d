#!/bin/bash
# Runs rtpengine (audio) and Kamailio (signalling) in the foreground, until either one exits.
# The settings are environment variables, described in docs/sip-gateway.md.
set -euo pipefail
gateway_directory=$(dirname "$(realpath "$0")")

for name in GATEWAY_ADDRESS TRUNK_ADDRESS TRUNK_SOURCE_RANGES CALL_WEBHOOK_URL CALL_WEBHOOK_SECRET; do
  if [[ -z ${!name:-} ]]; then
    echo "The setting $name is missing. See docs/sip-gateway.md." >&2
    exit 2
  fi
done
if [[ ! $CALL_WEBHOOK_URL =~ ^(https://|http://127\.0\.0\.1:[0-9]+/) ]]; then
  echo 'The setting CALL_WEBHOOK_URL must use https, because requests hold phone numbers.' >&2
  exit 2
fi

set -o allexport
: "${GATEWAY_PUBLIC_ADDRESS:=$GATEWAY_ADDRESS}"
: "${SIP_PORT:=5060}"
: "${RTP_PORT_MIN:=30000}"
: "${RTP_PORT_MAX:=31999}"
: "${RTPENGINE_CONTROL_PORT:=2223}"
: "${TRUNK_NUMBER_PREFIX:=+91}"
: "${CALL_WEBHOOK_TIMEOUT_SEC:=4}"
: "${ANNOUNCEMENT_DIRECTORY:=$gateway_directory/announcements}"
RTPENGINE_SOCKET=udp:127.0.0.1:$RTPENGINE_CONTROL_PORT
# Calls do not survive a restart, so neither does this key.
TOPOLOGY_MASK_KEY=$(head --bytes=24 /dev/urandom | base64)
set +o allexport

if [[ ! -r $ANNOUNCEMENT_DIRECTORY/serviceUnavailable.wav ]]; then
  echo "ANNOUNCEMENT_DIRECTORY=$ANNOUNCEMENT_DIRECTORY has no readable serviceUnavailable.wav." >&2
  exit 2
fi

# Both programs quote messages in some errors, so every run of 10 or more digits is redacted.
exec > >(sed --unbuffered --regexp-extended 's/[0-9]{10,}/[redacted]/g') 2>&1

ping_rtpengine() {
  { printf '1 d7:command4:pinge' >&0 && read -r -n 1 -t 1; } <> "/dev/udp/127.0.0.1/$RTPENGINE_CONTROL_PORT"
} 2> /dev/null

stop_gateway() {
  for pid in $(jobs -pr); do
    kill "$pid" && wait "$pid" || true
  done
  rm -r "$runtime_directory"
}

runtime_directory=$(mktemp --directory)
trap stop_gateway EXIT
trap 'exit 0' INT TERM

rtpengine --config-file=none --foreground --table=-1 \
  --log-stderr --log-level=4 --no-log-timestamps \
  --interface="$GATEWAY_ADDRESS!$GATEWAY_PUBLIC_ADDRESS" \
  --port-min="$RTP_PORT_MIN" --port-max="$RTP_PORT_MAX" --delete-delay=0 \
  --listen-ng="127.0.0.1:$RTPENGINE_CONTROL_PORT" &
rtpengine_pid=$!
until ping_rtpengine; do
  # Fails, and so ends the script, if rtpengine has exited.
  kill -0 $rtpengine_pid
  sleep 0.1
done

kamailio -DD -E -f "$gateway_directory/kamailio.cfg" -Y "$runtime_directory" &
wait -n $rtpengine_pid $! || true
echo 'Kamailio or rtpengine exited unexpectedly.'
exit 1
