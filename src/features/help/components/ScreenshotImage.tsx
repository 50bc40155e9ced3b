import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { defineStyles, radii } from '@/theme';

interface ScreenshotImageProps {
  uri: string;
  maxHeight: number;
}

export function ScreenshotImage({ uri, maxHeight }: ScreenshotImageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [aspectRatio, setAspectRatio] = useState(1);
  return (
    <Image
      accessible
      accessibilityLabel={t('help.screenshot.alt')}
      source={{ uri }}
      contentFit="contain"
      cachePolicy="none"
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={[styles.image, { aspectRatio, maxHeight }]}
    />
  );
}

const useStyles = defineStyles((palette) => ({
  image: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    borderRadius: radii.input,
    backgroundColor: palette.input,
  },
}));
