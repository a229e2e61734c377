export const builtInAddress = window.location.origin;
