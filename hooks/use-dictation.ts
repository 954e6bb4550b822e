import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { limits } from '@/domain/limits';
import { keepRecording } from '@/lib/dictation/recordings';
import { showProblem } from '@/lib/feedback';
import { takeBytes } from '@/lib/files/blobs';
import { currentLanguage } from '@/lib/i18n';
import type { EntryText } from '@/lib/journal/entry-text';
import { useBeforeLeaving } from './use-before-leaving';
import { useOnAppState } from './use-on-app-state';
import { usePractice } from './use-practice';

// The low preset would be AMR on Android, which speech servers read poorly.
const SPEECH = {
  ...RecordingPresets.HIGH_QUALITY!,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};
const SILENCE_DB = -60;
const METER_INTERVAL = 150;

export function useDictation(editor: EntryText) {
  const { device, work } = usePractice();
  const recorder = useAudioRecorder(SPEECH);
  const startedAt = useRef<number | null>(null);
  const [meter, setMeter] = useState<{ seconds: number; level: number } | null>(null);
  const recording = meter !== null;

  /** False if the microphone is denied. */
  async function start() {
    if (!(await requestRecordingPermissionsAsync()).granted) return false;
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
    await recorder.prepareToRecordAsync();
    recorder.record();
    startedAt.current = Date.now();
    setMeter({ seconds: 0, level: 0 });
    return true;
  }

  async function stop() {
    if (startedAt.current === null) return;
    const seconds = Math.round((Date.now() - startedAt.current) / 1000);
    startedAt.current = null;
    setMeter(null);
    await recorder.stop();
    const mimeType = Platform.OS === 'web' ? 'audio/webm' : 'audio/mp4';
    await keepRecording(
      device,
      { entryId: editor.id, owner: editor.owner, mimeType, language: currentLanguage(), seconds },
      await takeBytes(recorder.uri!),
    );
    work?.afterRecording();
    await setAudioModeAsync({ allowsRecording: false });
  }

  const stopByItself = useEffectEvent(() => stop().catch(showProblem));
  useEffect(() => {
    if (!recording) return;
    const timer = setInterval(() => {
      if (startedAt.current === null) return;
      const seconds = Math.floor((Date.now() - startedAt.current) / 1000);
      if (seconds >= limits.recordingSeconds) void stopByItself();
      else
        setMeter({
          seconds,
          level: Math.max(0, 1 - (recorder.getStatus().metering ?? SILENCE_DB) / SILENCE_DB),
        });
    }, METER_INTERVAL);
    return () => {
      clearInterval(timer);
      void stopByItself();
    };
  }, [recording, recorder]);

  // Left alone, the recorder would pause now and start again, unasked, on her return.
  useOnAppState((state) => state === 'background' && stop().catch(showProblem));
  useBeforeLeaving(recording, () =>
    stop()
      .catch(showProblem)
      .then(() => true),
  );

  return { meter, start, stop };
}
