import { StyleSheet, View } from 'react-native';

import { accents, useColors, type Accent } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type IconTileProps = ({ icon: IconName } | { glyph: string }) & { accent?: Accent; size?: number };

/** A tinted square with an icon or one Chinese character. */
export function IconTile({ accent = 'primary', size = 40, ...content }: IconTileProps) {
  const colors = useColors();
  const { foreground, background } = accents[accent];
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.28,
    backgroundColor: colors[background],
  };
  return (
    <View aria-hidden style={[styles.tile, tileStyle]}>
      {'icon' in content ? (
        <Icon name={content.icon} size={size / 2} color={foreground} />
      ) : (
        <Text size={size / 2} weight={700} color={foreground} allowFontScaling={false}>
          {content.glyph}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
