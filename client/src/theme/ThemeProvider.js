import { StatusBar } from 'expo-status-bar';
import PropTypes from 'prop-types';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useLibrary } from '../stores/libraryStore';
import ThemeColours from './ThemeColours';
import { COLUMN_WIDTH } from './layout';
import { matchSystemChrome } from './systemChrome';
import useAreFontsReady from './useAreFontsReady';
import usePalette from './usePalette';

export default function ThemeProvider({ children }) {
  const areFontsReady = useAreFontsReady();
  const theme = useLibrary((library) => library.theme);
  const palette = usePalette();
  useEffect(() => matchSystemChrome(theme, palette), [theme, palette]);
  return (
    <ThemeColours className="flex-1 items-center bg-page">
      <StatusBar style="light" />
      <View className="w-full flex-1" style={{ maxWidth: COLUMN_WIDTH }}>
        {areFontsReady && children}
      </View>
    </ThemeColours>
  );
}

ThemeProvider.propTypes = { children: PropTypes.node };
