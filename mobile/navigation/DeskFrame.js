import { StackActions } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SideBar } from '../components/Desk/SideBar.js';
import { useIsDesk } from '../hooks/Desk/useIsDesk.js';
import { TABS } from './tabs.js';

/** Lies round the whole stack, so that in a wide window the side bar stays whichever screen is open. */
export function DeskFrame({ state, navigation, children }) {
  const isDesk = useIsDesk();
  const tabs = state.routes.find(({ name }) => name === 'Tabs');
  return (
    <View style={styles.frame}>
      {isDesk && tabs && (
        <SideBar
          tabs={TABS}
          current={tabs.state?.routes[tabs.state.index ?? 0].name ?? TABS[0].name}
          onOpen={(screen) => navigation.dispatch(StackActions.popTo('Tabs', { screen }))}
          onSearch={() => navigation.navigate('Find')}
        />
      )}
      <View style={styles.screens}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1 },
});
