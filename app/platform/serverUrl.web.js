export const serverUrl = window.location.origin;
