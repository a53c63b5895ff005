import Svg, { Circle, Path } from 'react-native-svg';
import PropTypes from 'prop-types';
import { ScrollView, Text, View } from 'react-native';
import Button from '../components/ui/Button';
import Icon from '../components/ui/Icon';
import useLocate from '../hooks/useLocate';
import usePalette from '../theme/usePalette';

export default function OnboardingScreen({ navigation }) {
  const { locate, isLocating } = useLocate();
  const palette = usePalette();
  const openPicker = (reason) => navigation.navigate('LocationPicker', { reason });
  const handleLocate = () => locate({}, { onSuccess: (reason) => reason && openPicker(reason) });
  return (
    <ScrollView className="bg-header" contentContainerClassName="grow">
      <View className="grow items-center justify-center gap-4 px-8 pt-16">
        <Icon name="compass-outline" size={96} tone="white" />
        <Text
          role="heading"
          className="text-center font-heavy text-xl uppercase tracking-widest text-white"
        >
          Local Experiences
        </Text>
        <Text className="mb-4 text-center font-regular text-base text-white">
          Markets, trails, live events and hidden gems, anywhere in South Africa.
        </Text>
        <Button
          variant="inverse"
          icon="locate"
          label={isLocating ? 'Finding you…' : 'Use my location'}
          onPress={handleLocate}
        />
        <Button variant="link" label="Choose a town instead" onPress={() => openPicker()} />
      </View>
      <Svg
        aria-hidden
        width="100%"
        height={220}
        viewBox="0 0 390 220"
        preserveAspectRatio="xMidYMin slice"
      >
        <Circle cx={96} cy={70} r={46} fill={palette.sun} />
        <Path
          d="M0 150 40 112 66 82 96 116 132 74H276L304 122 338 104 390 156V221H0Z"
          fill={palette.page}
        />
      </Svg>
    </ScrollView>
  );
}

OnboardingScreen.propTypes = { navigation: PropTypes.object.isRequired };
