import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/lib/theme';

const BAR_COUNT = 34;
const SAMPLE_INTERVAL_MS = 70;
const MINIMUM_BAR_HEIGHT = 4;
const METER_HEIGHT = 26;

/** Draws the last seconds of the microphone's level. Mount it only while recording. */
export function InputLevelMeter({ getInputLevel }: { getInputLevel: () => number }) {
  const styles = useStyles();
  const [levels, setLevels] = useState(() => Array<number>(BAR_COUNT).fill(0));

  const sampleLevel = useEffectEvent(() => setLevels([...levels.slice(1), getInputLevel()]));
  useEffect(() => {
    const timer = setInterval(() => sampleLevel(), SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <View aria-hidden testID="input-level-meter" style={styles.meter}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[styles.bar, { height: Math.max(MINIMUM_BAR_HEIGHT, level * METER_HEIGHT) }]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  meter: {
    height: METER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
  bar: { width: 3, borderRadius: 2, backgroundColor: colors.danger },
}));
