import { CATEGORY_LABELS, THEMES } from '@local-experiences/domain';
import PropTypes from 'prop-types';
import { ScrollView, Text, View } from 'react-native';
import AccountPanel from '../components/member/AccountPanel';
import MenuRow from '../components/ui/MenuRow';
import Pill from '../components/ui/Pill';
import PillGroup from '../components/ui/PillGroup';
import SwitchRow from '../components/ui/SwitchRow';
import TitleBar from '../components/ui/TitleBar';
import { useProfile, useSyncOnFocus } from '../hooks/useAccount';
import { changeLibrary, setMark, useLibrary } from '../stores/libraryStore';
import { useSettingsStore } from '../stores/settingsStore';
import { counted } from '../utils/cards';

const THEME_LABELS = { system: 'System', light: 'Light', dark: 'Dark' };

export default function ProfileScreen({ navigation }) {
  const profile = useProfile();
  const { theme, hiddenItems, hiddenCategories } = useLibrary((library) => library);
  const { isSavingData, setSavingData } = useSettingsStore();
  useSyncOnFocus();
  return (
    <View className="flex-1 bg-page">
      <TitleBar title="Profile" subtitle={profile?.displayName ?? 'Guest'} />
      <ScrollView contentContainerClassName="pb-6 pt-2">
        {profile?.isCurator && (
          <MenuRow
            icon="create-outline"
            label="Curator console"
            note="Add, edit and publish experiences"
            onPress={() => navigation.navigate('Curator')}
          />
        )}
        <PillGroup title="Theme">
          {THEMES.map((name) => (
            <Pill
              key={name}
              label={THEME_LABELS[name]}
              isChosen={name === theme}
              onPress={() => changeLibrary({ type: 'theme', theme: name })}
            />
          ))}
        </PillGroup>
        <View className="mt-2 px-4">
          <SwitchRow
            label="Data saver"
            hint="Smaller photos, for about half the data"
            isOn={isSavingData}
            onChange={setSavingData}
          />
        </View>
        <PillGroup title="Hidden categories">
          {hiddenCategories.map((category) => (
            <Pill
              key={category}
              icon="close"
              label={`Unhide ${CATEGORY_LABELS[category]}`}
              onPress={() => setMark('hiddenCategories', category, false)}
            />
          ))}
          {hiddenCategories.length === 0 && (
            <Text className="pb-2 font-regular text-sm text-muted">
              None. Long-press a card to hide it or its category.
            </Text>
          )}
        </PillGroup>
        <MenuRow
          icon="eye-off-outline"
          label="Hidden items"
          note={counted(hiddenItems.length, 'item')}
          onPress={() => navigation.navigate('HiddenItems')}
        />
        <AccountPanel onSignIn={() => navigation.navigate('SignIn')} />
      </ScrollView>
    </View>
  );
}

ProfileScreen.propTypes = { navigation: PropTypes.object.isRequired };
