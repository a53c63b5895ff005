import { Platform } from 'react-native';

export const directionsUrl = ({ lat, lng }) =>
  Platform.select({
    android: `geo:${lat},${lng}?q=${lat},${lng}`,
    ios: `maps://?daddr=${lat},${lng}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
  });
