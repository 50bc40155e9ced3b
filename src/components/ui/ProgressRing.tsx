import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressArc } from '@/platform/ProgressArc';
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
  const size = tone ? 48 : 68;
  return (
    <View style={{ width: size }}>
      <ProgressArc
        percent={percent}
        size={size}
        strokeWidth={tone ? 4 : 7}
        color={tone ? palette.tones[tone].text : palette.onBrand}
        trackColor={tone ? palette.tones[tone].fill : palette.onBrandFill}
      />
      <View style={styles.label}>
        <Text
          variant={tone ? 'badge' : 'heading'}
          color="onBrand"
          tone={tone}
          maxFontSizeMultiplier={1.1}
        >
          {t('common.percent', { percent })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
