import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { useNavigation } from 'expo-router';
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
  const navigation = useNavigation();
  const take = useRef<{ startedAt: number; uri: string | null } | null>(null);
  const [meter, setMeter] = useState<{ seconds: number; level: number } | null>(null);
  const recording = meter !== null;

  /** False if the microphone is denied. */
  async function start() {
    if (!(await requestRecordingPermissionsAsync()).granted) return false;
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
    // Without options iOS records into the last file again, which may not have been read yet.
    await recorder.prepareToRecordAsync(SPEECH);
    recorder.record();
    take.current = { startedAt: Date.now(), uri: recorder.uri };
    setMeter({ seconds: 0, level: 0 });
    return true;
  }

  async function stopRecorder() {
    await recorder.stop();
    return recorder.uri!;
  }

  async function finish({ released }: { released: boolean }) {
    if (!take.current) return;
    const { startedAt, uri } = take.current;
    const seconds = Math.round((Date.now() - startedAt) / 1000);
    take.current = null;
    setMeter(null);
    const mimeType = Platform.OS === 'web' ? 'audio/webm' : 'audio/mp4';
    await keepRecording(
      device,
      { entryId: editor.id, owner: editor.owner, mimeType, language: currentLanguage(), seconds },
      await takeBytes(released ? uri! : await stopRecorder()),
    );
    work?.afterRecording();
    // This would stop a dictation that she has begun meanwhile.
    if (!take.current) await setAudioModeAsync({ allowsRecording: false });
  }
  const stop = () => finish({ released: false });

  const stopByItself = useEffectEvent((released = false) =>
    finish({ released }).catch(showProblem),
  );
  // The microphone is never left on under a screen that doesn't show it.
  useEffect(() => navigation.addListener('blur', () => stopByItself()), [navigation]);
  // As the editor goes, a phone's recorder has closed its file and takes no more calls.
  useEffect(() => () => void stopByItself(Platform.OS !== 'web'), []);
  useEffect(() => {
    if (!recording) return;
    const timer = setInterval(() => {
      if (!take.current) return;
      const seconds = Math.floor((Date.now() - take.current.startedAt) / 1000);
      if (seconds >= limits.recordingSeconds) void stopByItself();
      else
        setMeter({
          seconds,
          level: Math.max(0, 1 - (recorder.getStatus().metering ?? SILENCE_DB) / SILENCE_DB),
        });
    }, METER_INTERVAL);
    return () => clearInterval(timer);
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
