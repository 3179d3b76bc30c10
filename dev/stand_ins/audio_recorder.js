import {logError} from '../../src/utils/app_error';
import {decodeDuration} from './audio_player';

const BITS_PER_SECOND = 64000;
const PROGRESS_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -160;
// Chromium on Linux has no AAC encoder, and puts Opus in the MP4 container.
const MIME_TYPES = ['audio/mp4;codecs=mp4a.40.2', 'audio/mp4'];

function measureDecibels(analyser) {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  const peak = Math.max(...samples.map(Math.abs));
  return Math.max(20 * Math.log10(peak), SILENCE_DECIBELS);
}

function waitForEvent(target, eventName) {
  return new Promise(resolve =>
    target.addEventListener(eventName, resolve, {once: true}),
  );
}

/** Records the browser's microphone. As on a phone, the file plays only after a stop. */
export function createBrowserAudioRecorder(fileSystem) {
  let recording = null;

  function reportProgress() {
    recording.onProgress({
      elapsedMs: performance.now() - recording.startTime,
      decibels: measureDecibels(recording.analyser),
    });
  }

  return {
    bytesPerSecond: BITS_PER_SECOND / 8,

    async startRecording(path, listeners) {
      await fileSystem.writeBlob(path, new Blob([]));
      const stream = await navigator.mediaDevices.getUserMedia({
        audio: {echoCancellation: false, noiseSuppression: false},
      });
      const context = new AudioContext();
      const analyser = new AnalyserNode(context, {fftSize: 4096});
      context.createMediaStreamSource(stream).connect(analyser);
      const mediaRecorder = new MediaRecorder(stream, {
        mimeType: MIME_TYPES.find(type => MediaRecorder.isTypeSupported(type)),
        audioBitsPerSecond: BITS_PER_SECOND,
      });
      mediaRecorder.start();
      recording = {
        ...listeners,
        path,
        analyser,
        mediaRecorder,
        dataEvent: waitForEvent(mediaRecorder, 'dataavailable'),
        startTime: performance.now(),
        timer: setInterval(reportProgress, PROGRESS_INTERVAL_MS),
      };
    },

    async stopRecording() {
      const {path, analyser, mediaRecorder, dataEvent, timer} = recording;
      recording = null;
      clearInterval(timer);
      mediaRecorder.stop();
      const {data} = await dataEvent;
      mediaRecorder.stream.getTracks().forEach(track => track.stop());
      await analyser.context.close();
      await fileSystem.writeBlob(path, data);
    },

    async readDuration(path) {
      const blob = await fileSystem.readBlob(path);
      return decodeDuration(blob).catch(error => {
        logError(error);
        return null;
      });
    },

    // The rest is for the control panel and tests. The native adapter does not have it.

    simulateCall: () => recording?.onInterruption(),

    /** Moves the timer forward without adding audio. */
    advanceRecording(durationMs) {
      recording.startTime -= durationMs;
      reportProgress();
    },
  };
}
