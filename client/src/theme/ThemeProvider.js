import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import PropTypes from 'prop-types';
import { View } from 'react-native';
import ThemeColours from './ThemeColours';

const FONTS = {
  InterRegular: require('../../assets/fonts/InterRegular.ttf'),
  InterSemiBold: require('../../assets/fonts/InterSemiBold.ttf'),
  InterBold: require('../../assets/fonts/InterBold.ttf'),
  Ionicons: require('../../assets/fonts/Ionicons.ttf'),
};

export default function ThemeProvider({ children }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  return (
    <ThemeColours className="flex-1 items-center bg-page">
      <StatusBar style="light" />
      <View className="w-full max-w-[560px] flex-1">
        {(areFontsLoaded || fontError) && children}
      </View>
    </ThemeColours>
  );
}

ThemeProvider.propTypes = { children: PropTypes.node };
