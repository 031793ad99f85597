// Loads ONNX Runtime with its telemetry off, and creates CPU sessions.
// The variable must be set before the native library loads, which rules out a static import.
process.env.ORT_DISABLE_TELEMETRY = '1';
const { InferenceSession, Tensor } = await import('onnxruntime-node');

const THREAD_COUNT = 2;

export { Tensor };

export function createSession(modelPath) {
  return InferenceSession.create(modelPath, {
    intraOpNumThreads: THREAD_COUNT,
    logSeverityLevel: 3,
    // Threads that kept spinning after a run would take CPU from the other session and from the API.
    extra: { session: { force_spinning_stop: '1' } },
  });
}
