#!/bin/bash
# Records each line of texts.tsv (key, Hindi, English) as KEY.wav. Requires espeak-ng and sox.
set -euo pipefail
cd "$(dirname "$0")"
temporary_directory=$(mktemp --directory)
trap 'rm -r "$temporary_directory"' EXIT

while IFS=$'\t' read -r key hindi_text english_text; do
  espeak-ng -v hi -s 165 -w "$temporary_directory/hi.wav" "$hindi_text"
  espeak-ng -v en -s 165 -w "$temporary_directory/en.wav" "$english_text"
  # 8 kHz A-law is the telephone network's own format. The leading silence covers the time that
  # the caller's network needs to open the audio path.
  sox --no-dither "$temporary_directory"/{hi,en}.wav --encoding a-law "$key.wav" \
    gain -3 rate 8000 pad 0.4
done < texts.tsv
