const WAIT_MS = 8000;

// Satellites rarely reach indoors, so a recent network fix is enough.
const OPTIONS = {
  enableHighAccuracy: false,
  maximumAge: 5 * 60_000,
  timeout: WAIT_MS,
};

/**
 * Answers { lat, lon } or null. It has its own timer, because a permission prompt
 * can stay open and Android sometimes calls neither callback.
 */
export function positionFrom(geolocation, isAllowed) {
  let timer;
  return new Promise((resolve, reject) => {
    timer = setTimeout(reject, WAIT_MS);
    isAllowed()
      .then(allowed =>
        allowed
          ? geolocation.getCurrentPosition(resolve, reject, OPTIONS)
          : reject(),
      )
      .catch(reject);
  })
    .then(({ coords }) => ({ lat: coords.latitude, lon: coords.longitude }))
    .catch(() => null)
    .finally(() => clearTimeout(timer));
}
