import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, hairline, space } from '../../theme';
import { mentions } from '../../utils/text';
import Row from '../cards/Row';
import SearchField from '../controls/SearchField';
import List from '../page/List';
import Sheet from '../page/Sheet';

function matching(options, search) {
  const items = options.filter(({ label, detail }) =>
    mentions([label, detail], search),
  );
  return { data: { items } };
}

export default function PickerSheet({
  title,
  options,
  query,
  toOption = option => option,
  onSearch,
  onScan,
  selected = [],
  onPick,
  onClose,
  empty = { title: 'Nothing to choose from' },
  footer,
  instead,
}) {
  const [search, setSearch] = useState('');
  const forgetSearch = useEffectEvent(() => onSearch?.(''));
  useEffect(() => () => forgetSearch(), []);

  function renderItem(item) {
    const option = toOption(item);
    return (
      <View style={styles.line}>
        <Row
          title={option.label}
          detail={option.detail}
          right={option.right}
          selected={selected.includes(option.value)}
          onPress={() => onPick(item, option)}
        />
      </View>
    );
  }

  return (
    <Sheet title={title} footer={footer} instead={instead} onClose={onClose}>
      <View style={styles.search}>
        <SearchField
          label="Search"
          value={search}
          onScan={onScan}
          onChange={text => {
            setSearch(text);
            onSearch?.(text);
          }}
        />
      </View>
      <List
        flush
        query={options ? matching(options, search) : query}
        keyOf={item => toOption(item).value}
        renderItem={renderItem}
        empty={search ? NO_MATCH : empty}
      />
    </Sheet>
  );
}

const NO_MATCH = {
  icon: SearchX,
  title: 'No match',
  message: 'Check the spelling, or type less.',
};

const styles = StyleSheet.create({
  search: { padding: space.md },
  line: {
    ...hairline,
    paddingHorizontal: space.md,
    backgroundColor: colors.card,
  },
});
