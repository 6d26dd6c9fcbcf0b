import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { AVATARS } from '../../config/avatars';
import { layout } from '../common/layout';

interface AvatarProps {
  id: number;
  size: number;
}

/** Light enough for the penguin, and dark enough for the panda. */
const DISC = '#8F8CD9';

export function Avatar({ id, size }: AvatarProps): ReactElement {
  const { image } = AVATARS.find(avatar => avatar.id === id) ?? AVATARS[0];
  return (
    <View
      aria-hidden
      style={[
        layout.center,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: DISC,
        },
      ]}
    >
      <Image source={image} style={{ width: size * 0.7, height: size * 0.7 }} />
    </View>
  );
}
