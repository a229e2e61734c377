/** Only a refusal counts: a computer with no camera can still pick a file. */
export async function askForCamera() {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ video: true });
    stream.getTracks().forEach(track => track.stop());
    return true;
  } catch (error) {
    return error.name !== 'NotAllowedError';
  }
}

export async function cameraAllowed() {
  const { state } = await navigator.permissions.query({ name: 'camera' });
  return state === 'granted';
}

export async function openAppSettings() {
  // A page cannot open the browser's settings.
  window.alert(
    'Allow the camera in the site settings, beside the address bar.',
  );
}
