import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import PropTypes from 'prop-types';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useLibrary } from '../stores/libraryStore';
import ThemeColours from './ThemeColours';
import { COLUMN_WIDTH } from './layout';
import { matchSystemChrome } from './systemChrome';
import usePalette from './usePalette';

const FONTS = {
  InterRegular: require('../../assets/fonts/InterRegular.ttf'),
  InterSemiBold: require('../../assets/fonts/InterSemiBold.ttf'),
  InterBold: require('../../assets/fonts/InterBold.ttf'),
  Ionicons: require('../../assets/fonts/Ionicons.ttf'),
};

export default function ThemeProvider({ children }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const theme = useLibrary((library) => library.theme);
  const palette = usePalette();
  useEffect(() => matchSystemChrome(theme, palette), [theme, palette]);
  return (
    <ThemeColours className="flex-1 items-center bg-page">
      <StatusBar style="light" />
      <View className="w-full flex-1" style={{ maxWidth: COLUMN_WIDTH }}>
        {(areFontsLoaded || fontError) && children}
      </View>
    </ThemeColours>
  );
}

ThemeProvider.propTypes = { children: PropTypes.node };
