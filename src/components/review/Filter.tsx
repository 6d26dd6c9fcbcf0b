import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Chip } from '../common/Chip';
import { layout } from '../common/layout';

interface FilterProps {
  label: string;
  choices: { id: string; title: string }[];
  chosen: string;
  onChoose(id: string): void;
}

export function Filter({
  label,
  choices,
  chosen,
  onChoose,
}: FilterProps): ReactElement {
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={label}
      data={choices}
      initialNumToRender={5}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={layout.list}
      renderItem={({ item }) => (
        <Chip
          title={item.title}
          selected={item.id === chosen}
          onPress={() => onChoose(item.id)}
        />
      )}
    />
  );
}
