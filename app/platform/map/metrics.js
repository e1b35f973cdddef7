export const PIN_SIZE = 44;
export const CAPTION_SIZE = { width: 110, height: 20 };
/** From a pin's middle down to its caption's. */
export const CAPTION_DROP = (PIN_SIZE + CAPTION_SIZE.height) / 2 - 3;
export const FLIGHT_MS = 650;
export const RING_FILL = 'rgba(79, 70, 229, 0.035)';
