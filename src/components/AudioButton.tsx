import { useTranslation } from 'react-i18next';

import { useAudio, type AudioSource } from '@/lib/audio';

import { IconButton, type IconButtonProps } from './IconButton';

interface AudioButtonProps extends Pick<IconButtonProps, 'variant' | 'size' | 'testID'> {
  source: AudioSource;
}

export function AudioButton({
  source,
  variant = 'subtle',
  size,
  testID = 'play-audio',
}: AudioButtonProps) {
  const { t } = useTranslation();
  const { status, togglePlayback } = useAudio(source);
  const isPlaying = status === 'playing';
  return (
    <IconButton
      icon={isPlaying ? 'stop-circle' : 'volume-2'}
      label={t(isPlaying ? 'common.stopAudio' : 'common.playAudio')}
      onPress={togglePlayback}
      variant={variant}
      size={size}
      isLoading={status === 'loading'}
      testID={testID}
    />
  );
}
