import * as Location from 'expo-location';

// Leaves time to show the picker within 8 s.
const FIX_TIMEOUT_MS = 7000;

export async function mayLocate({ ask }) {
  const check = ask
    ? Location.requestForegroundPermissionsAsync
    : Location.getForegroundPermissionsAsync;
  return check().then(
    ({ granted }) => granted,
    () => false,
  );
}

/** An approximate `{lat, lng}`, or null when no fix comes in time. */
export function currentFix() {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, FIX_TIMEOUT_MS, null);
    // In a browser, expo-location would otherwise take a stored position of any age.
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced, maximumAge: 0 })
      .then(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        () => resolve(null),
      )
      .finally(() => clearTimeout(timer));
  });
}
