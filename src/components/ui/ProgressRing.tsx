import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CircularProgress } from 'react-native-circular-progress';

import { usePalette, type Tone } from '@/theme';

import { Text } from './Text';

interface ProgressRingProps {
  percent: number;
  /** Without a tone the ring is large and white, for the header. */
  tone?: Tone;
}

export function ProgressRing({ percent, tone }: ProgressRingProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <CircularProgress
      size={tone ? 48 : 68}
      width={tone ? 4 : 7}
      fill={percent}
      rotation={0}
      lineCap="round"
      tintColor={tone ? palette.tones[tone].text : palette.onBrand}
      backgroundColor={tone ? palette.tones[tone].fill : palette.onBrandFill}
    >
      {() => (
        <Text
          variant={tone ? 'badge' : 'heading'}
          color="onBrand"
          tone={tone}
          maxFontSizeMultiplier={1.1}
        >
          {t('common.percent', { percent })}
        </Text>
      )}
    </CircularProgress>
  );
}
