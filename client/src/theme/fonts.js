export const FONTS = {
  InterRegular: require('../../assets/fonts/InterRegular.ttf'),
  InterSemiBold: require('../../assets/fonts/InterSemiBold.ttf'),
  InterBold: require('../../assets/fonts/InterBold.ttf'),
  Ionicons: require('../../assets/fonts/Ionicons.ttf'),
};
