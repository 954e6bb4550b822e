import { randomUUID } from 'node:crypto';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { pathOf, writeFile } from '../support/disk';
import { phone } from '../support/phone';

let allowsRecording = false;

export const RecordingPresets = { HIGH_QUALITY: { extension: '.m4a' } };
export const requestRecordingPermissionsAsync = async () => ({ granted: phone.allows.microphone });

export async function setAudioModeAsync(mode) {
  if (Platform.OS === 'ios' && mode.allowsRecording && !mode.playsInSilentMode)
    throw new Error('Impossible audio mode');
  allowsRecording = mode.allowsRecording;
}

/** The "sound" is the text of `phone.speech`, and is in the file only once that is closed. */
function createRecorder() {
  function closeFile() {
    if (phone.microphoneOn) writeFile(pathOf(recorder.uri), phone.speech);
    phone.microphoneOn = false;
  }
  const recorder = {
    uri: null,
    async prepareToRecordAsync() {
      recorder.uri = writeFile(`/app/cache/Audio/recording-${randomUUID()}.m4a`, '');
    },
    record() {
      if (Platform.OS === 'ios' && !allowsRecording) throw new Error('Recording is not allowed');
      phone.microphoneOn = true;
    },
    getStatus: () => ({ metering: -30 }),
    stop: async () => closeFile(),
  };
  // A released object throws at every use.
  const { proxy, revoke } = Proxy.revocable(recorder, {});
  function release() {
    closeFile();
    revoke();
  }
  return { proxy, release };
}

export function useAudioRecorder() {
  const [{ proxy, release }] = useState(createRecorder);
  useEffect(() => release, [release]);
  return proxy;
}
