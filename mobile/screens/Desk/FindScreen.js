import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FoundRow, routeToFound } from '../../components/Site/FoundRow.js';
import { EmptyState, List, Screen, SearchBox } from '../../components/ui/index.js';
import { useGaugeFinder } from '../../hooks/Site/useGaugeFinder.js';
import { useSites } from '../../hooks/Site/useSites.js';
import { COLUMN, SPACE } from '../../styles/theme.js';
import { matcher } from '../../utils/search.js';
import { siteText } from '../../utils/siteWords.js';

const kindOf = ({ entity }) => (entity === 'site' ? 'Sites' : 'Gauges');

function search(query, sites, findGauges) {
  const matches = matcher(query);
  return query ? [...sites.filter((site) => matches(siteText(site))), ...findGauges(query)] : [];
}

export function FindScreen({ navigation }) {
  const sites = useSites();
  const findGauges = useGaugeFinder();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const found = useMemo(() => search(query, sites, findGauges), [query, sites, findGauges]);

  // The list may still be a key or two behind.
  function openFirst() {
    const [first] = search(typed.trim(), sites, findGauges);
    if (first) navigation.navigate(...routeToFound(first));
  }
  return (
    <Screen scroll={false}>
      <View style={styles.box}>
        <SearchBox autoFocus label="Site or gauge" value={typed} onChange={setTyped} onSubmit={openFirst} />
      </View>
      <List
        key={query}
        items={found}
        renderItem={(item) => <FoundRow found={item} />}
        sectionOf={kindOf}
        empty={
          <EmptyState
            icon="search"
            title={query ? 'Nothing found' : 'Find any site or gauge'}
            message="Type part of a name, reference, client, address, label or zone. Enter opens the first result."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ box: { ...COLUMN, paddingHorizontal: SPACE.lg, paddingTop: SPACE.lg } });
