// A scan failure with a machine-readable cause.
export class DetectionError extends Error {
  /** @param {'detector_loading' | 'detector_unavailable' | 'scan_queue_full' | 'invalid_image'} code */
  constructor(code, message, options) {
    super(message, options);
    this.name = 'DetectionError';
    this.code = code;
  }
}
